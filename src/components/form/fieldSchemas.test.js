import { i18n } from '../../i18n';
import { createFormatter } from '../../i18n/formatter';
import { createFieldSchemas } from './fieldSchemas';

const format = createFormatter({
  currency: 'USD',
  language: 'en',
  today: '2027-01-19',
  region: { languageCode: 'en', regionCode: 'US' },
});
const fields = createFieldSchemas({ t: i18n.t, format });

const getErrorMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('amount', () => {
  test.each([
    ['', 'Enter an amount.'],
    ['1,2,3', 'Enter a number, like $1,250.00.'],
    ['€20', 'That looks like another currency. Enter the amount in USD.'],
    ['1.005', 'Use up to 2 decimal places.'],
    ['20000000', 'Enter an amount up to $10,000,000.'],
  ])('names the problem with "%s"', (text, expected) => {
    expect(getErrorMessage(fields.amount(), text)).toBe(expected);
  });

  test.each([
    [{ isPositive: true }, '0', 'Enter an amount above $0.'],
    [{ min: 6000 }, '59.99', 'Enter $60 or more.'],
    [{ max: 6000 }, '60.01', 'Enter an amount up to $60.'],
  ])('enforces %j', (range, text, expected) => {
    expect(getErrorMessage(fields.amount(range), text)).toBe(expected);
  });

  test('skips a chained refinement when the text is not an amount', () => {
    const isAllowed = jest.fn();

    fields.amount().refine(isAllowed).safeParse('abc');

    expect(isAllowed).not.toHaveBeenCalled();
  });

  test('parses a blank optional amount to null', () => {
    expect(fields.amount({ isOptional: true }).parse(' ')).toBeNull();
  });
});

describe('apr', () => {
  test('names the range of a rate above 100', () => {
    expect(getErrorMessage(fields.apr(), '101')).toBe('Enter a rate from 0 to 100.');
  });
});

describe('text', () => {
  test('rejects a name of only spaces', () => {
    expect(getErrorMessage(fields.name(), '  ')).toBe('Enter a name.');
  });

  test('counts a surrogate pair as one character', () => {
    expect(fields.name().safeParse('🏠'.repeat(60)).success).toBe(true);
  });

  test('rejects a blank note with its emptyMessage', () => {
    expect(getErrorMessage(fields.note({ emptyMessage: 'Add a reason.' }), ' ')).toBe('Add a reason.');
  });

  test('says by how much a note is too long', () => {
    expect(getErrorMessage(fields.note(), 'a'.repeat(2003))).toBe(
      'That’s 3 characters too long. Shorten it to 2,000.',
    );
  });
});

describe('email', () => {
  test.each([
    ' Alex@Example.com\n',
    'Alex Kim <alex@example.com>',
    'mailto:alex@example.com?subject=Hi',
    '“alex@example.com”.',
    '\u202aalex＠example.com\u202c',
  ])('extracts the address from %j', (text) => {
    expect(fields.email().parse(text)).toBe('alex@example.com');
  });

  test.each(['alex', 'alex@example', 'al ex@example.com', '<alex@example.com>, <sam@example.com>'])(
    'rejects "%s"',
    (text) => {
      expect(getErrorMessage(fields.email(), text)).toBe('Enter an email address like name@example.com.');
    },
  );
});

describe('pickers', () => {
  test.each([
    ['date', 'Choose a date.'],
    ['month', 'Choose a month.'],
    ['dueDay', 'Choose a day of the month.'],
  ])('asks for a missing %s', (builderName, expected) => {
    expect(getErrorMessage(fields[builderName](), null)).toBe(expected);
  });

  test('names the latest allowed date', () => {
    expect(getErrorMessage(fields.date({ max: '2027-01-19' }), '2027-01-20')).toBe(
      'Choose Jan\u00a019 or earlier.',
    );
  });
});
