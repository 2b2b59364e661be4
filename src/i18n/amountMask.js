import { i18n } from './index';

/** Replaces the digits of an amount while amounts are hidden. */
export const AMOUNT_MASK = '••••';

// The mask with its currency symbol, which Intl attaches directly or with a no-break space.
const MASKED_AMOUNT_PATTERN = new RegExp(`[^ \\n]*${AMOUNT_MASK}[^ \\n.,?]*`, 'g');

export function hasMaskedAmount(text) {
  return typeof text === 'string' && text.includes(AMOUNT_MASK);
}

/**
 * Returns `text` with "Amount hidden" for each masked amount, which a screen reader would speak as four bullets.
 * `AppText`, `Touchable`, `useAnnouncement` and the inputs apply it; call it for the label of a plain View.
 */
export function getSpokenText(text) {
  return hasMaskedAmount(text) ? text.replace(MASKED_AMOUNT_PATTERN, i18n.t('common.amounts.hidden')) : text;
}
