import { useTranslation } from 'react-i18next';

import AppText from './AppText';

/** Goes on every screen that shows a forecast. */
export default function EstimateDisclaimer() {
  const { t } = useTranslation();
  return (
    <AppText variant="footnote" color="textSecondary" align="center">
      {t('forecast.disclaimer')}
    </AppText>
  );
}
