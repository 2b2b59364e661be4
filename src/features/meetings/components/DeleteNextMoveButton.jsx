import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useSheetDismissal } from '../../../hooks/useSheetDismissal';

/** Calls `onDelete` once the user has confirmed. */
export default function DeleteNextMoveButton({ onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();

  function confirmDeletion() {
    setIsConfirming(false);
    runAfterDismissal(onDelete);
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('meetings.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('meetings.editor.deleteTitle')}
        message={t('meetings.editor.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
        {...dismissalProps}
      />
    </>
  );
}
