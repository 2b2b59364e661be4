import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import Banner from './Banner';

/** Explains `error` by its code, with a retry button if `onRetry` is set. Renders nothing without an `error`. */
export default function ErrorBanner({ error, title, onRetry }) {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  if (!message) return null;

  const action = onRetry && { label: t('common.actions.retry'), onPress: () => onRetry() };
  return <Banner tone="error" title={title} message={message} action={action} />;
}
