import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseInviteCode } from '../domain/inviteCode';
import { formatRecoveryKey, parseRecoveryKey } from '../domain/recoveryKey';
import { i18n, LANGUAGES, resolveLanguage } from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{\w+}}|<\/?\w+\s?\/?>/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadMessages(language) {
  return Object.fromEntries(flattenMessages(i18n.getResourceBundle(language, 'translation')));
}

// Ordinal categories differ by language, and every language has 'other'.
function listComparableKeys(messages) {
  return Object.keys(messages)
    .filter((key) => !/_ordinal_(?!other)/.test(key))
    .sort();
}

// A singular may spell its count out, so `{{count}}` is optional.
function listPlaceholders(message) {
  const placeholders = new Set(message.match(PLACEHOLDER_PATTERN));
  placeholders.delete('{{count}}');
  return [...placeholders].sort();
}

/** Lists the string and template literals in src/ that begin with a locale file's name and a dot. */
function listKeyLiterals() {
  const areaNames = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const literalPattern = new RegExp(`(?<=['"\`])(${areaNames})\\.([\\w.]|\\$\\{[^}]+\\})+(?=['"\`])`, 'g');

  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.jsx?$/.test(filePath))
    .flatMap((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').split('\n'))
    .filter((line) => !/^\s*(\/\/|\/?\*)/.test(line))
    .flatMap((line) => line.match(literalPattern) ?? []);
}

/** A literal names a key or a group of keys, and each `${…}` in it stands for one segment. */
function buildKeyPattern(literal) {
  const source = literal.replace(/\$\{[^}]+\}/g, '[\\w-]+').replaceAll('.', '\\.');
  return new RegExp(`^${source}($|[._])`);
}

const englishMessages = loadMessages('en');
const englishKeys = Object.keys(englishMessages).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
const keyPatterns = [...new Set(listKeyLiterals())].map(buildKeyPattern);

test('has English text for every key that the app uses', () => {
  expect(keyPatterns.filter((pattern) => !englishKeys.some((key) => pattern.test(key)))).toEqual([]);
});

test('has no unused key', () => {
  expect(englishKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = loadMessages(language);

  test('has the same keys as English', () => {
    expect(listComparableKeys(messages)).toEqual(listComparableKeys(englishMessages));
  });

  test('has the same placeholders as English', () => {
    const mismatchedKeys = listComparableKeys(englishMessages).filter(
      (key) => listPlaceholders(messages[key] ?? '').join() !== listPlaceholders(englishMessages[key]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test.each([
    ['household.invite.message', 'household.setup.join'],
    ['household.invite.shareMessage', 'household.setup.join'],
    ['household.recoveryKey.fileText', 'household.unlock.withKey.title'],
    ['household.unlockCode.message', 'household.unlock.withCode.title'],
    ['household.unlock.withCode.message', 'household.unlockCode.title'],
    ['payments.confirm.zeroSkip', 'payments.confirm.skip'],
    ['payments.confirm.zeroSkipRest', 'payments.confirm.skipRest'],
    ['payments.correction.zero', 'payments.obligation.notDue'],
    ['payments.promise.duplicateMessage', 'payments.promise.edit'],
    ['subscription.errors.activationDelayed', 'subscription.paywall.restore'],
  ])('%s quotes the label %s exactly', (messageKey, labelKey) => {
    expect(messages[messageKey]).toContain(messages[labelKey]);
  });

  test.each([
    ['with its link', 'zeroward://join/KHMBQX'],
    ['without its link', ''],
  ])('has an invite message that parses %s', (_description, link) => {
    const message = i18n.t('household.invite.shareMessage', { lng: language, code: 'KHMBQX', link });

    expect(parseInviteCode(message)).toBe('KHMBQX');
  });

  test('has a recovery key file that parses', () => {
    const householdKey = new Uint8Array(32).fill(7);
    const recoveryKey = formatRecoveryKey(householdKey, 'household-1');
    const fileText = i18n.t('household.recoveryKey.fileText', { lng: language, recoveryKey });

    expect(parseRecoveryKey(fileText, 'household-1')).toEqual({ householdKey });
  });
});

test('binds French punctuation to its word with a non-breaking space', () => {
  const frenchTexts = Object.values(loadMessages('fr'));

  expect(frenchTexts.filter((text) => /[^\u00a0][?!:;»]|«[^\u00a0]/.test(text))).toEqual([]);
});

describe('resolveLanguage', () => {
  test('prefers the chosen language to the device’s', () => {
    expect(resolveLanguage('es', [{ languageCode: 'fr' }])).toBe('es');
  });

  test('uses the first supported device language', () => {
    expect(resolveLanguage(null, [{ languageCode: 'de' }, { languageCode: 'fr' }])).toBe('fr');
  });

  test('falls back to English', () => {
    expect(resolveLanguage(null, [{ languageCode: 'de' }])).toBe('en');
  });
});
