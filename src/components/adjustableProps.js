import { getSpokenText } from '../i18n/amountMask';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the View props with which a screen reader's swipes call `onAdjust(1)` and `onAdjust(-1)`. */
export function getAdjustableProps({ label, value, max, valueText, onAdjust }) {
  return {
    accessible: true,
    // `role="slider"` does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': getSpokenText(label),
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': getSpokenText(valueText),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
