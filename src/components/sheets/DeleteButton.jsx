import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import Button from '../Button';
import ConfirmSheet from './ConfirmSheet';

/** Asks with `title` and `message`, and calls `onDelete` once the user has confirmed and the sheet has closed. */
export default function DeleteButton({ label, title, message, onDelete }) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useConfirmedAction(onDelete);

  return (
    <>
      <Button variant="destructive" label={label} onPress={openSheet} />
      <ConfirmSheet
        title={title}
        message={message}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        {...sheetProps}
      />
    </>
  );
}
