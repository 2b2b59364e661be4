import { formatRecoveryKey, parseRecoveryKey } from './recoveryKey';

const HOUSEHOLD_ID = 'household-1';
const householdKey = Uint8Array.from({ length: 32 }, (_, index) => index);
const recoveryKey = formatRecoveryKey(householdKey, HOUSEHOLD_ID);
const otherRecoveryKey = formatRecoveryKey(new Uint8Array(32).fill(7), 'household-2');

test('formats the key as 17 groups of 4 characters', () => {
  expect(recoveryKey).toMatch(/^ZWK1(-[0-9A-HJKMNP-TV-Z]{4}){16}$/);
});

test.each([
  ['no changes', recoveryKey],
  ['lower case', recoveryKey.toLowerCase()],
  ['no hyphens', recoveryKey.replaceAll('-', '')],
  ['spaces', recoveryKey.replaceAll('-', ' \u00A0')],
  ['en dashes', recoveryKey.replaceAll('-', '\u2013')],
  ['CRLF line ends', recoveryKey.replaceAll('-', '\r\n')],
  ['a byte order mark', `\uFEFF${recoveryKey}`],
  ['the letters O and l for 0 and 1', recoveryKey.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['an explanation that names the prefix', `Your key starts with ZWK1:\n\n${recoveryKey}\n\nKeep it safe.`],
  ['e-mail quoting', `On 9 Jan, Sam wrote:\n> ${recoveryKey.replaceAll('-', '-\n> ')}\nSent from my phone`],
  ['the key of another plan before it', `${otherRecoveryKey}\n${recoveryKey}`],
])('parses a key with %s', (_description, text) => {
  expect(parseRecoveryKey(text, HOUSEHOLD_ID)).toEqual({ householdKey });
});

test('reports a wrong character at any index after the prefix as mistyped', () => {
  const characters = recoveryKey.replaceAll('-', '');

  for (let index = 4; index < characters.length; index += 1) {
    const wrongCharacter = characters[index] === 'A' ? 'B' : 'A';
    const text = characters.slice(0, index) + wrongCharacter + characters.slice(index + 1);

    expect(parseRecoveryKey(text, HOUSEHOLD_ID)).toEqual({ errorCode: 'recoveryKeyMistyped' });
  }
});

test.each([
  ['a truncated key', recoveryKey.slice(0, -5), 'recoveryKeyMistyped'],
  ['a character outside the alphabet', `${recoveryKey.slice(0, -1)}U`, 'recoveryKeyMistyped'],
  ['the key of another plan', otherRecoveryKey, 'recoveryKeyForOtherPlan'],
  ['unrelated text', 'Shopping list: milk, eggs', 'recoveryKeyNotFound'],
  ['empty text', '', 'recoveryKeyNotFound'],
])('rejects %s', (_description, text, errorCode) => {
  expect(parseRecoveryKey(text, HOUSEHOLD_ID)).toEqual({ errorCode });
});

// Users keep recovery keys for years. Never regenerate this value.
test('parses a key in the format of version 1', () => {
  const text = 'ZWK1-000G-40R4-0M30-E209-185G-R38E-1W81-24GK-2GAH-C5RR-34D1-P70X-3RFT-5DZW-V1TD-QDN6';

  expect(parseRecoveryKey(text, HOUSEHOLD_ID)).toEqual({ householdKey });
});
