import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { useFormat } from '../../../hooks/useFormat';

export default memo(function AssumptionsNote({ startMonth }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <Banner
      tone="neutral"
      icon={Info}
      message={t('forecast.assumptions', { month: formatMonth(startMonth) })}
    />
  );
});
