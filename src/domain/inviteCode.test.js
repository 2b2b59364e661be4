import { buildInviteLink, extractInviteCode, parseInviteCode, parseInviteLink } from './inviteCode';

test.each([
  ['a clean code', 'K7M2QX'],
  ['lower case', 'k7m2qx'],
  ['spaces', ' k7m 2qx\n'],
  ['a hyphen', 'K7M-2QX'],
  ['an en dash and a zero-width space', 'K7M\u20132QX\u200B'],
  ['full-width characters', 'Ｋ７Ｍ２ＱＸ'],
  ['a link', 'zeroward://join/K7M2QX'],
  ['a lower-case link with a query', 'zeroward://join/k7m2qx?source=mail'],
  ['a share message', 'Join our plan on Zeroward with the code K7M 2QX, or open zeroward://join/K7M2QX.'],
  ['a message without the link', 'Please join our shared plan. The code is K7M-2QX.'],
  ['a message with a word that fits the alphabet', 'PLEASE use K7M2QX'],
  ['a message typed in lower case', 'thanks, the code is k7m2qx'],
])('finds the code in %s', (_description, input) => {
  expect(parseInviteCode(input)).toBe('K7M2QX');
});

test('finds a code without digits in a message', () => {
  expect(parseInviteCode('Please join our shared plan with KHMBQX')).toBe('KHMBQX');
});

test.each([
  ['empty input', ''],
  ['5 characters', 'K7M2Q'],
  ['7 characters', 'K7M2QXA'],
  ['a character outside the alphabet', 'K7M0QX'],
  ['a message without a code', 'Please join our shared plan'],
  ['a message with two codes', 'Try K7M2QX or else B4N8TR'],
])('returns null for %s', (_description, input) => {
  expect(parseInviteCode(input)).toBeNull();
});

test('reads the code back from its link', () => {
  expect(parseInviteLink(buildInviteLink('K7M2QX'))).toBe('K7M2QX');
});

test('ignores a link to another path', () => {
  expect(parseInviteLink('zeroward://debts/K7M2QX')).toBeNull();
});

test('normalizes a partly typed code', () => {
  expect(extractInviteCode('k7m-2')).toBe('K7M2');
});
