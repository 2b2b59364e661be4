import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Avatar from '../../../components/members/Avatar';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildPayScheduleChanges } from '../../../domain/paySchedule';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectMembers, selectUserId } from '../../../store/selectors/members';
import ScheduleFields from '../components/ScheduleFields';
import SchedulePreview from '../components/SchedulePreview';
import { buildScheduleSchema, convertToSchedule, getFormValues } from '../scheduleForm';

export default function PayScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getMemberName = useMemberName();
  const { showToast } = useToast();
  const today = usePlan((state) => state.today);
  const saveChanges = usePlan((state) => state.saveChanges);
  const userId = usePlan(selectUserId);
  const memberId = route.params?.memberId ?? userId;
  const member = usePlan(selectMembers).find(({ id }) => id === memberId);

  const form = useSchemaForm(
    (fields, values) => buildScheduleSchema(fields, values, t),
    getFormValues(member?.paySchedule, { today, format }),
  );
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  async function saveSchedule(values) {
    await saveChanges(buildPayScheduleChanges(member, convertToSchedule(values)));
    playSuccessHaptic();
    showToast(t('paychecks.schedule.saved'));
    skipPrompt();
    navigation.goBack();
  }
  const save = useAsyncAction(form.handleSubmit(saveSchedule));

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      {!member && <Banner tone="neutral" isAnnounced message={t('paychecks.schedule.memberLeft')} />}
      <Button
        label={t('paychecks.schedule.save')}
        disabled={!member}
        isLoading={save.isRunning}
        onPress={() => save.run()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('paychecks.schedule.title')} leading="close" />} footer={footer}>
      <RowGroup>
        <ListRow
          leading={<Avatar memberId={memberId} />}
          title={getMemberName(memberId)}
          subtitle={t('paychecks.schedule.purpose')}
        />
      </RowGroup>
      <ScheduleFields control={form.control} />
      <SchedulePreview control={form.control} />
      <ConfirmSheet {...promptProps} />
    </Screen>
  );
}
