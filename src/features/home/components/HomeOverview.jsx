import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import SyncNotice from '../../../components/feedback/SyncNotice';
import { usePlan } from '../../../hooks/usePlan';
import { selectUnfundedPastDue, selectUrgentObligations } from '../../../store/selectors/home';
import { selectMeetingDraft } from '../../../store/selectors/meetings';
import ProCards from './cards/ProCards';
import DebtHero from './DebtHero';
import DepartureNotice from './DepartureNotice';
import FirstConflictNotice from './FirstConflictNotice';
import InAppReminders from './InAppReminders';
import NextDatesCard from './NextDatesCard';
import NextMovesSection from './NextMovesSection';
import ObligationsSection from './ObligationsSection';
import OpenCommitmentsSection from './OpenCommitmentsSection';
import PaycheckPrompts from './PaycheckPrompts';
import PlanLinks from './PlanLinks';
import RecoveryKeyNotice from './RecoveryKeyNotice';

/** The content of Home after the first run. Notices and sections render nothing while they are empty. */
export default function HomeOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meetingDraft = usePlan(selectMeetingDraft);
  const pastDueObligations = usePlan(selectUnfundedPastDue);
  const urgentObligations = usePlan(selectUrgentObligations);

  return (
    <>
      <DebtHero />
      <ButtonRow>
        <Button label={t('home.recordPaycheck')} onPress={() => navigation.navigate('PaycheckPlanner')} />
        <Button
          variant="secondary"
          label={meetingDraft ? t('meetings.resume') : t('meetings.start')}
          onPress={() => navigation.navigate('MoneyMeeting')}
        />
      </ButtonRow>
      <DepartureNotice />
      <PaycheckPrompts />
      <NextDatesCard />
      <SyncNotice />
      <FirstConflictNotice />
      <InAppReminders />
      <ObligationsSection title={t('home.pastDue')} obligations={pastDueObligations} />
      <ObligationsSection title={t('home.stillNeeded')} obligations={urgentObligations} />
      <OpenCommitmentsSection
        hasUnfundedObligations={pastDueObligations.length + urgentObligations.length > 0}
      />
      <NextMovesSection />
      <RecoveryKeyNotice />
      <ProCards />
      <PlanLinks />
    </>
  );
}
