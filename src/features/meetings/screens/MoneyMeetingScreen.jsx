import { MEETING_STEPS } from '../../../domain/meetings/meetings';
import MeetingSavedView from '../components/MeetingSavedView';
import AgreementsStep from '../components/steps/AgreementsStep';
import FundingStep from '../components/steps/FundingStep';
import NextMovesStep from '../components/steps/NextMovesStep';
import PaymentsStep from '../components/steps/PaymentsStep';
import SummaryStep from '../components/steps/SummaryStep';
import { useMeetingFlow } from '../hooks/useMeetingFlow';

const COMPONENTS_BY_STEP = {
  funding: FundingStep,
  payments: PaymentsStep,
  agreements: AgreementsStep,
  nextMoves: NextMovesStep,
  summary: SummaryStep,
};

export default function MoneyMeetingScreen() {
  const flow = useMeetingFlow();
  if (flow.savedMeeting) return <MeetingSavedView meeting={flow.savedMeeting} />;

  const Step = COMPONENTS_BY_STEP[MEETING_STEPS[flow.stepIndex]];
  return <Step flow={flow} />;
}
