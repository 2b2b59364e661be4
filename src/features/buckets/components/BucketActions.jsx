import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ArchiveTargetButton from '../../../components/ledger/ArchiveTargetButton';
import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { useRestoreBucket } from '../hooks/useRestoreBucket';
import { KIND_TEXT_KEYS } from '../kindTextKeys';

export default function BucketActions({ bucket, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoreBucket = useRestoreBucket(bucket);

  if (bucket.archived) {
    return <Button icon={ArchiveRestore} label={t('buckets.detail.restore')} onPress={restoreBucket} />;
  }

  // An Essential can always be confirmed, also after a lapse.
  const canRecordPayment = !isReadOnly || bucket.essential;
  const canWithdraw = !isReadOnly && isSavingsKind(bucket.kind) && bucket.savedAmount > 0;

  return (
    <ButtonRow>
      {canRecordPayment && (
        <Button
          label={t(KIND_TEXT_KEYS[bucket.kind].recordAction)}
          onPress={() => navigation.navigate('ConfirmAction', { targetId: bucket.id })}
        />
      )}
      {canWithdraw && (
        <Button
          variant="secondary"
          label={t('buckets.withdrawal.title')}
          onPress={() => navigation.navigate('Withdrawal', { bucketId: bucket.id })}
        />
      )}
      {isReadOnly && (
        <ArchiveTargetButton
          target={bucket}
          variant="secondary"
          label={t('buckets.archive.action')}
          question={t('buckets.archive.question', { name: bucket.name })}
          message={t('buckets.archive.message')}
        />
      )}
    </ButtonRow>
  );
}
