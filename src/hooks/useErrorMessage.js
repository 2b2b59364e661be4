import { useTranslation } from 'react-i18next';

/** Returns the user's text for `error.code` (a generic text for an unknown code), or `null` without an `error`. */
export function useErrorMessage(error) {
  const { t } = useTranslation();
  if (!error) return null;
  return t([`common.errors.${error.code}`, 'common.errors.unknown']);
}
