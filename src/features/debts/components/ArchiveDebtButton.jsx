import { useTranslation } from 'react-i18next';

import ArchiveTargetButton from '../../../components/ledger/ArchiveTargetButton';

/** Offers to archive the paid-off `debt`. */
export default function ArchiveDebtButton({ debt, variant }) {
  const { t } = useTranslation();

  return (
    <ArchiveTargetButton
      target={debt}
      variant={variant}
      label={t('debts.archive.action')}
      question={t('debts.archive.question', { name: debt.name })}
      message={t('debts.archive.message')}
    />
  );
}
