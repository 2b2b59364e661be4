import { useTranslation } from 'react-i18next';

import Badge from '../Badge';

/** Marks a feature of the paid tier. */
export default function ProBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pro')} />;
}
