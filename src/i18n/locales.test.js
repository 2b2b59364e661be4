import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n, LANGUAGES } from './index';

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
});

test('binds French punctuation to its word with a non-breaking space', () => {
  const frenchTexts = Object.values(loadMessages('fr'));

  expect(frenchTexts.filter((text) => /[^\u00a0][?!:;»]|«[^\u00a0]/.test(text))).toEqual([]);
});
