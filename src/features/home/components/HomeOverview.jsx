import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import SyncNotice from '../../../components/feedback/SyncNotice';
import { usePlan } from '../../../hooks/usePlan';
import { selectMeetingDraft } from '../../../store/selectors/meetings';
import ProCards from './cards/ProCards';
import DebtHero from './DebtHero';
import FirstConflictNotice from './FirstConflictNotice';
import InAppReminders from './InAppReminders';
import NextDatesCard from './NextDatesCard';
import NextMovesSection from './NextMovesSection';
import OpenCommitmentsSection from './OpenCommitmentsSection';
import PastDueSection from './PastDueSection';
import PaycheckPrompts from './PaycheckPrompts';
import PlanLinks from './PlanLinks';
import RecoveryKeyNotice from './RecoveryKeyNotice';

/** The content of Home after the first run. Notices and sections render nothing while they are empty. */
export default function HomeOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meetingDraft = usePlan(selectMeetingDraft);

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
      <PaycheckPrompts />
      <NextDatesCard />
      <SyncNotice />
      <FirstConflictNotice />
      <InAppReminders />
      <PastDueSection />
      <OpenCommitmentsSection />
      <NextMovesSection />
      <RecoveryKeyNotice />
      <ProCards />
      <PlanLinks />
    </>
  );
}
