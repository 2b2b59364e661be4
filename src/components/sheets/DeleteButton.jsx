import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetDismissal } from '../../hooks/useSheetDismissal';
import Button from '../Button';
import ConfirmSheet from './ConfirmSheet';

/** Asks with `title` and `message`, and calls `onDelete` once the user has confirmed and the sheet has closed. */
export default function DeleteButton({ label, title, message, onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();

  function confirmDeletion() {
    setIsConfirming(false);
    runAfterDismissal(onDelete);
  }

  return (
    <>
      <Button variant="destructive" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
        {...dismissalProps}
      />
    </>
  );
}
