import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/**
 * Returns the props with which a screen reader moves the row `name`, at `index` of `itemCount`, up or down.
 * Spread them on the row's accessible element. `onMove` receives the new index.
 */
export function useReorderActions({ name, index, itemCount, onMove }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  const accessibilityActions = [
    index > 0 && { name: 'moveUp', label: t('common.reorder.moveUp') },
    index < itemCount - 1 && { name: 'moveDown', label: t('common.reorder.moveDown') },
  ].filter(Boolean);

  function moveRow({ nativeEvent }) {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(toIndex);
    screenReader.announce(t('common.reorder.moved', { name, position: toIndex + 1, total: itemCount }));
  }

  return { accessibilityActions, onAccessibilityAction: moveRow };
}
