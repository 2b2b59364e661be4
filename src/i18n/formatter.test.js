import { assert, integer, property } from 'fast-check';

import { CURRENCY_CODES } from '../domain/currencies';
import { getMaxAmount } from '../domain/money';
import { getSpokenText } from './amountMask';
import { createFormatter } from './formatter';

const LOCALES = [
  'en-US en-GB en-CA en-AU en-NZ en-IN en-ZA en-SG en-PH en-DE es-ES es-MX es-US es-AR fr-FR fr-CA fr-CH',
  'de-DE de-AT de-CH it-IT nl-NL pt-BR pt-PT sv-SE nb-NO da-DK fi-FI pl-PL hi-IN ja-JP zh-CN ar-BH ar-AE',
].flatMap((line) => line.split(' '));

function createTestFormatter({ locale = 'en-US', hourCycle, ...options } = {}) {
  const [languageCode, regionCode] = locale.split('-');
  const region = { languageCode, regionCode, hourCycle };
  return createFormatter({ currency: 'USD', language: 'en', today: '2027-01-19', region, ...options });
}

const format = createTestFormatter();

describe('amounts', () => {
  test.each(LOCALES)('every amount formatted in %s parses back in every currency', (locale) => {
    for (const currency of CURRENCY_CODES) {
      const formatter = createTestFormatter({ locale, currency });
      const roundTrip = property(integer({ min: 0, max: getMaxAmount(currency) }), (amount) => {
        expect(formatter.parseAmountInput(formatter.formatAmount(amount))).toEqual({ amount });
        expect(formatter.parseAmountInput(formatter.formatAmountInput(amount))).toEqual({ amount });
        expect(formatter.parseAmountInput(formatter.getAmountParts(amount).text)).toEqual({ amount });
      });
      assert(roundTrip, { seed: 2027, numRuns: 12, examples: [[0], [1000], [100_000], [1_000_000]] });
    }
  });

  test.each([
    [26500, '$265'],
    [186025, '$1,860.25'],
    [-0, '$0'],
  ])('formats %i as %s in a sentence', (amount, expected) => {
    expect(format.formatAmount(amount)).toBe(expected);
  });

  test('splits an amount around its fraction', () => {
    const parts = createTestFormatter({ locale: 'de-DE', currency: 'EUR' }).getAmountParts(186025);
    expect(parts).toMatchObject({ leading: '1.860', fraction: ',25', trailing: '\u00a0€' });
  });

  test('returns no fraction for a currency without decimals', () => {
    const parts = createTestFormatter({ currency: 'JPY' }).getAmountParts(85000);
    expect(parts).toMatchObject({ leading: '¥85,000', fraction: '' });
  });

  test.each([
    [75000, '$750'],
    [3_000_000, '$30k'],
    [120_000_000, '$1.2M'],
  ])('abbreviates %i as %s', (amount, expected) => {
    expect(format.formatCompactAmount(amount)).toBe(expected);
  });

  test('formats a rate with up to three decimals', () => {
    expect(format.formatPercent(6875)).toBe('6.875%');
  });
});

describe('hidden amounts', () => {
  const maskingFormat = createTestFormatter({ areAmountsHidden: true });

  test('are masked in every display form', () => {
    expect(maskingFormat.formatAmount(186025)).toBe('$••••');
    expect(maskingFormat.formatCompactAmount(186025)).toBe('$••••');
    expect(maskingFormat.getAmountParts(186025).text).toBe('$••••');
  });

  test.each([
    ['en-US', 'USD'],
    ['fr-FR', 'USD'],
    ['de-CH', 'CHF'],
    ['pl-PL', 'PLN'],
  ])('are spoken as words in %s with %s', (locale, currency) => {
    const { formatAmount } = createTestFormatter({ locale, currency, areAmountsHidden: true });
    expect(getSpokenText(`Sam paid ${formatAmount(6000)}.`)).toBe('Sam paid Amount hidden.');
  });

  test('stay readable in an input', () => {
    expect(maskingFormat.formatAmountInput(186025)).toBe('1860.25');
  });
});

describe('dates', () => {
  test.each([
    ['short', 'Jan\u00a019'],
    ['weekday', 'Tue, Jan\u00a019'],
    ['long', 'Tuesday, January\u00a019'],
  ])('formats the %s style as "%s"', (style, expected) => {
    expect(format.formatDate('2027-01-19', style)).toBe(expected);
  });

  test.each([
    ['fr', 'mar. 30\u00a0juin 2026'],
    ['es', 'mar, 30\u00a0jun 2026'],
  ])('allows no line break between the day and the month in %s', (language, expected) => {
    const { formatDate } = createTestFormatter({ language, locale: 'es-ES' });
    expect(formatDate('2026-06-30', 'weekday')).toBe(expected);
  });

  test('writes the first day of a month as an ordinal in French', () => {
    expect(createTestFormatter({ language: 'fr' }).formatDate('2027-03-01')).toBe('1er\u00a0mars');
  });

  test('names the year of a distant date outside the current year', () => {
    expect(format.formatDate('2026-06-30')).toBe('Jun\u00a030, 2026');
  });

  test('omits the year of a recent date in the previous year', () => {
    expect(format.formatDate('2026-12-31')).toBe('Dec\u00a031');
  });

  test.each([
    ['2026-09', ['Sep\u00a01, 2026', 'Sep\u00a030, 2026']],
    ['2026-10', ['Oct\u00a01', 'Oct\u00a030']],
  ])('formats the start and the end of %s alike', (month, expected) => {
    expect([format.formatDate(`${month}-01`), format.formatDate(`${month}-30`)]).toEqual(expected);
  });

  test('uses the app language on a device in another language', () => {
    expect(createTestFormatter({ locale: 'de-DE' }).formatMonth('2029-03')).toBe('March 2029');
  });

  test('capitalizes a French month in a heading', () => {
    expect(createTestFormatter({ language: 'fr' }).formatMonthHeading('2029-03')).toBe('Mars 2029');
  });

  test('capitalizes the weekday of a French relative date', () => {
    expect(createTestFormatter({ language: 'fr' }).formatRelativeDate('2027-03-04')).toBe('Jeu. 4\u00a0mars');
  });

  test('capitalizes a French date in a heading', () => {
    expect(createTestFormatter({ language: 'fr' }).formatDateHeading('2027-01-19')).toBe(
      'Mardi 19\u00a0janvier',
    );
  });

  test.each([
    ['2027-01-16', '3 days ago'],
    ['2027-01-18', 'yesterday'],
    ['2027-01-19', 'today'],
    ['2027-01-20', 'tomorrow'],
    ['2027-01-29', 'in 10 days'],
  ])('describes %s as "%s"', (date, expected) => {
    expect(format.formatRelativeDays(date)).toBe(expected);
  });

  test.each([
    [30, '30th of each month'],
    [31, 'Last day of each month'],
  ])('describes monthly day %i as "%s"', (day, expected) => {
    expect(format.formatMonthlyDay(day)).toBe(expected);
  });

  test('follows the 24-hour clock setting', () => {
    expect(createTestFormatter({ hourCycle: 'h23' }).formatTime('18:30')).toBe('18:30');
  });

  test.each([
    ['en', ['1st', '2nd', '3rd', '11th', '21st']],
    ['es', ['1', '2', '3', '11', '21']],
    ['fr', ['1er', '2', '3', '11', '21']],
  ])('formats due days in %s', (language, expected) => {
    const { formatDueDay } = createTestFormatter({ language });
    expect([1, 2, 3, 11, 21].map(formatDueDay)).toEqual(expected);
  });
});
