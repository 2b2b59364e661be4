import { useTranslation } from 'react-i18next';

/**
 * Returns the TextInput props for `returnKeyType` 'done' or 'next'. The number pads of iOS have no return key,
 * so React Native adds a toolbar button, whose default label is English in every language.
 */
export function useKeypadProps(returnKeyType = 'done') {
  const { t } = useTranslation();
  const label = returnKeyType === 'next' ? t('common.actions.continue') : t('common.actions.done');

  return { returnKeyType, inputAccessoryViewButtonLabel: label };
}
