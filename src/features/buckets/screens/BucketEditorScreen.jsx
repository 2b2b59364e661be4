import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ArchiveTargetButton from '../../../components/ledger/ArchiveTargetButton';
import TargetEditorLayout from '../../../components/ledger/TargetEditorLayout';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildCreateBucketChanges, buildEditBucketChanges } from '../../../domain/buckets/bucketChanges';
import { MAX_BUCKET_COUNT } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectBucket } from '../../../store/selectors/buckets';
import { selectIsPro, selectReadOnlyBucketIds } from '../../../store/selectors/entitlement';
import { selectExceededFreeLimit, selectIsBucketLimitReached } from '../../../store/selectors/limits';
import BucketFields from '../components/BucketFields';
import FreeLimitBanner from '../components/FreeLimitBanner';
import KindField from '../components/KindField';
import ReadOnlyBanner from '../components/ReadOnlyBanner';
import { useBucketForm } from '../hooks/useBucketForm';

/**
 * Edits the bucket of the route param `bucketId`, or adds one, initially of the param `kind`. The free limits
 * are enforced here, so that no caller has to. The Paywall opens on top, which keeps what was typed.
 */
export default function BucketEditorScreen({ navigation, route }) {
  const { bucketId, kind: defaultKind = 'bill' } = route.params ?? {};
  const { t } = useTranslation();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const isPro = usePlan(selectIsPro);
  const isLimitReached = usePlan(selectIsBucketLimitReached);
  const isReadOnly = usePlan((state) => selectReadOnlyBucketIds(state).has(bucketId));
  const currentBucket = usePlan((state) => selectBucket(state, bucketId));
  // Edits are compared with this snapshot, so a field that the partner changes meanwhile is not reverted.
  const [initialBucket] = useState(currentBucket);
  const form = useBucketForm(initialBucket, { defaultKind, isReadOnly });
  const { control, formState, handleSubmit } = form;
  const { promptProps, skipPrompt } = useDiscardPrompt(formState.isDirty);
  const kind = useWatch({ control, name: 'kind' });
  const exceededLimit = usePlan((state) => selectExceededFreeLimit(state, { ...currentBucket, kind }));
  const isNew = initialBucket === null;

  async function saveBucket(values) {
    const changes = isNew
      ? buildCreateBucketChanges(values, changeOptions)
      : buildEditBucketChanges(initialBucket, values, changeOptions);
    const isRecurringLocked = !isPro && changes.some(({ fields }) => fields.recurring);
    if (exceededLimit || isRecurringLocked) {
      navigation.navigate('Paywall', { feature: exceededLimit ?? 'recurring' });
      return;
    }

    await saveChanges(changes);
    playSuccessHaptic();
    showToast(t('buckets.editor.saved', { name: values.name }));
    skipPrompt();
    navigation.goBack();
  }
  const saveAction = useAsyncAction(handleSubmit(saveBucket));

  return (
    <TargetEditorLayout
      target={currentBucket}
      title={isNew ? t('buckets.add') : t('buckets.edit')}
      saveLabel={isNew ? t('buckets.editor.save') : t('common.actions.saveChanges')}
      saveAction={saveAction}
      limitMessage={isNew && isLimitReached && t('buckets.limits.reached', { max: MAX_BUCKET_COUNT })}
      isReadOnly={isReadOnly}
    >
      {isReadOnly && <ReadOnlyBanner bucket={currentBucket} />}
      <KindField control={control} bucket={currentBucket} />
      {exceededLimit && !saveAction.isRunning && <FreeLimitBanner feature={exceededLimit} />}
      <BucketFields form={form} />
      {!isNew && (
        <ArchiveTargetButton
          target={initialBucket}
          variant="destructive"
          label={t('buckets.delete.action')}
          question={t('buckets.delete.question', { name: initialBucket.name })}
          message={t('buckets.archive.message')}
          onArchived={skipPrompt}
        />
      )}
      <ConfirmSheet {...promptProps} />
    </TargetEditorLayout>
  );
}
