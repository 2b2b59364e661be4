import { useEffect, useState } from 'react';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { selectPartner } from '../../../store/selectors/members';
import Invitation from '../components/Invitation';
import PartnerJoined from '../components/PartnerJoined';
import SetupStepHeader from '../components/SetupStepHeader';

export default function InvitePartnerScreen({ navigation }) {
  const partner = usePlan(selectPartner);
  const isInviteStepPending = useSession((state) => state.isInviteStepPending);
  const finishInviteStep = useSession((state) => state.finishInviteStep);
  // Only the visit that follows Household Setup is its second step.
  const [isSetupStep] = useState(isInviteStepPending);

  useEffect(() => {
    finishInviteStep();
  }, [finishInviteStep]);

  const header = isSetupStep ? <SetupStepHeader step={2} /> : <ScreenHeader leading="close" />;
  const closeScreen = () => navigation.goBack();

  if (partner) return <PartnerJoined header={header} partnerId={partner.id} onClose={closeScreen} />;
  return <Invitation header={header} isSetupStep={isSetupStep} onClose={closeScreen} />;
}
