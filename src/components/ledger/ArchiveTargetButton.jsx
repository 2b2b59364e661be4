import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildArchiveBucketChanges } from '../../domain/buckets/bucketChanges';
import { buildArchiveDebtChanges } from '../../domain/debts/debtChanges';
import { getTargetType } from '../../domain/ledger/targets';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { usePlan } from '../../hooks/usePlan';
import { useToast } from '../../hooks/useToast';
import Button from '../Button';
import ErrorBanner from '../feedback/ErrorBanner';
import ConfirmSheet from '../sheets/ConfirmSheet';
import ReleasedLines from './ReleasedLines';

const CHANGE_BUILDERS = { debt: buildArchiveDebtChanges, bucket: buildArchiveBucketChanges };

function closeTargetScreens(navigation, targetId) {
  const { routes } = navigation.getState();
  const isTargetRoute = ({ params }) => params?.debtId === targetId || params?.bucketId === targetId;
  const destinationIndex = routes.findLastIndex((route) => !isTargetRoute(route));
  navigation.pop(routes.length - 1 - destinationIndex);
}

/**
 * Confirms with `question` and `message`, archives the debt or bucket `target`, calls `onArchived` and closes
 * the target's screens. `label` and `variant` are those of `Button`.
 */
export default function ArchiveTargetButton({ target, label, variant, question, message, onArchived }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);

  const { sheetProps, isRunning, error, openSheet } = useConfirmedAction(async () => {
    const buildChanges = CHANGE_BUILDERS[getTargetType(target)];
    await saveChanges(buildChanges(target.id));
    showToast(t('targets.archive.done', { name: target.name }), { tone: 'info' });
    onArchived?.();
    closeTargetScreens(navigation, target.id);
  });

  return (
    <>
      <Button label={label} variant={variant} isLoading={isRunning} onPress={openSheet} />
      <ConfirmSheet
        title={question}
        message={message}
        confirmLabel={variant === 'destructive' ? t('common.actions.delete') : t('targets.archive.confirm')}
        isDestructive={variant === 'destructive'}
        {...sheetProps}
      >
        <ReleasedLines targetId={target.id} />
        <ErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
}
