import { useTranslation } from 'react-i18next';

import Button from '../Button';
import TextSlot from '../TextSlot';
import Sheet from './Sheet';

/**
 * Asks before an action. Every way of dismissing it calls `onCancel`. `isLoading` shows a spinner on the
 * confirm button; `children`, such as an `ErrorBanner`, go below `message`. Other props go to `Sheet`.
 */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructiveFilled' : 'primary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.actions.cancel')} variant="text" onPress={() => onCancel()} />
    </>
  );

  return (
    <Sheet onClose={onCancel} footer={footer} {...sheetProps}>
      <TextSlot color="textSecondary">{message}</TextSlot>
      {children}
    </Sheet>
  );
}
