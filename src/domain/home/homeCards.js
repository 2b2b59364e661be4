const CARD_KEYS = ['countdown', 'progress', 'partnerBalance', 'insights'];

/**
 * Returns `{ key, isVisible }` for every Pro card, in the order of `storedCards`, which is `null` until the
 * user edits it. A card that `storedCards` lacks is visible and last, and an unknown one is dropped.
 */
export function listHomeCards(storedCards) {
  const knownCards = (storedCards ?? []).filter((card) => CARD_KEYS.includes(card.key));
  const missingKeys = CARD_KEYS.filter((key) => !knownCards.some((card) => card.key === key));
  return [...knownCards, ...missingKeys.map((key) => ({ key, isVisible: true }))];
}
