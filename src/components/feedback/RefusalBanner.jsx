import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import ErrorBanner from './ErrorBanner';

/**
 * An `ErrorBanner` for a feature with its own error codes. A code that has a `{ title, message }` under the
 * translation key `keyPrefix` is a refusal, which a retry cannot fix, so `onRetry` applies only to other codes.
 */
export default function RefusalBanner({ error, keyPrefix, onRetry }) {
  const { t, i18n } = useTranslation();
  if (!error) return null;

  const refusalKey = `${keyPrefix}.${error.code}`;
  if (!i18n.exists(`${refusalKey}.title`)) return <ErrorBanner error={error} onRetry={onRetry} />;

  return <Banner tone="error" title={t(`${refusalKey}.title`)} message={t(`${refusalKey}.message`)} />;
}
