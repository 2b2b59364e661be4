import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import SyncNotice from '../../../../components/feedback/SyncNotice';
import { buildSkipChecklistChanges } from '../../../../domain/home/checklist';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { usePlan } from '../../../../hooks/usePlan';
import { selectChecklistSteps, selectUnfundedPastDue } from '../../../../store/selectors/home';
import { selectUserId } from '../../../../store/selectors/members';
import DepartureNotice from '../DepartureNotice';
import FirstConflictNotice from '../FirstConflictNotice';
import InAppReminders from '../InAppReminders';
import NextMovesSection from '../NextMovesSection';
import ObligationsSection from '../ObligationsSection';
import PaycheckPrompts from '../PaycheckPrompts';
import RecoveryKeyNotice from '../RecoveryKeyNotice';
import Checklist from './Checklist';
import ChecklistHero from './ChecklistHero';
import OptionalSteps from './OptionalSteps';

/** The content of Home until the first paycheck is planned or the member skips the checklist. */
export default function FirstRun() {
  const { t } = useTranslation();
  const steps = usePlan(selectChecklistSteps);
  const pastDueObligations = usePlan(selectUnfundedPastDue);
  const userId = usePlan(selectUserId);
  const saveChanges = usePlan((state) => state.saveChanges);
  const skipAction = useAsyncAction(() => saveChanges(buildSkipChecklistChanges(userId)));

  return (
    <>
      <ChecklistHero steps={steps} />
      <DepartureNotice />
      <Checklist steps={steps} />
      <PaycheckPrompts />
      <SyncNotice />
      <FirstConflictNotice />
      <InAppReminders />
      <ObligationsSection title={t('home.pastDue')} obligations={pastDueObligations} />
      <NextMovesSection />
      <OptionalSteps />
      <RecoveryKeyNotice />
      <ErrorBanner error={skipAction.error} />
      <Button
        variant="text"
        label={t('home.checklist.skip')}
        isLoading={skipAction.isRunning}
        onPress={() => skipAction.run()}
      />
    </>
  );
}
