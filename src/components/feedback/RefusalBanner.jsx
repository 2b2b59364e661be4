import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import ErrorBanner from './ErrorBanner';

/**
 * An `ErrorBanner` for a feature with its own error codes. A code that has a `{ title, message }` under the
 * translation key `keyPrefix` is shown with that text.
 */
export default function RefusalBanner({ error, keyPrefix }) {
  const { t, i18n } = useTranslation();
  if (!error) return null;

  const refusalKey = `${keyPrefix}.${error.code}`;
  if (!i18n.exists(`${refusalKey}.title`)) return <ErrorBanner error={error} />;

  return <Banner tone="error" title={t(`${refusalKey}.title`)} message={t(`${refusalKey}.message`)} />;
}
