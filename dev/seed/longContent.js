// One factor for every amount keeps each plan balanced.
const AMOUNT_FACTOR = 137;
const AMOUNT_FIELD_PATTERN = /^(amount|\w+Amount|balance|extraMonthly|minimum|planned|target)$/;

const SUFFIXES_BY_FIELD = {
  name: ' de la Banque Populaire des Alpes',
  displayName: '-Dominique Beauregard',
};

function enlargeValue(fieldName, value) {
  if (typeof value === 'number' && AMOUNT_FIELD_PATTERN.test(fieldName)) return value * AMOUNT_FACTOR;
  if (typeof value === 'string' && fieldName in SUFFIXES_BY_FIELD)
    return value + SUFFIXES_BY_FIELD[fieldName];
  return value;
}

/** Returns a copy of `actions` with long names and large amounts, for checking layouts. */
export function applyLongContent(actions) {
  return JSON.parse(JSON.stringify(actions), enlargeValue);
}
