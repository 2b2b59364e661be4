import amountCases from '../../test/cases/amounts.json';
import { parseAmount } from './money';

const parseInPointRegion = (text, currency = 'USD') => parseAmount(text, { currency, decimalSeparator: '.' });

describe('parseAmount', () => {
  test.each(amountCases)('parses "$text" in $currency to $expected', ({ text, expected, ...options }) => {
    expect(parseAmount(text, options)).toEqual(expected);
  });

  test.each([
    ['usd 20', 'USD', 2000],
    ['US$20', 'USD', 2000],
    ['$20 USD', 'USD', 2000],
    ['$.50', 'USD', 50],
    ['Rs.500', 'INR', 50000],
    ['20 zł', 'PLN', 2000],
  ])('accepts the symbol or code in "%s" for %s', (text, currency, amount) => {
    expect(parseInPointRegion(text, currency)).toEqual({ amount });
  });

  test.each([
    '1,23,456.78',
    '123’456.78',
    '123\u2009456,78',
    '123.456,78',
    '１２３，４５６．７８',
    '\u200e123456.78\n',
  ])('accepts the notation of %j', (text) => {
    expect(parseInPointRegion(text)).toEqual({ amount: 12345678 });
  });

  test('reads a dash after the decimal mark as a whole amount', () => {
    expect(parseInPointRegion('Fr. 20.–', 'CHF')).toEqual({ amount: 2000 });
  });

  test('ignores excess zero decimals', () => {
    expect(parseInPointRegion('85000.00', 'JPY')).toEqual({ amount: 85000 });
  });

  test('rejects three zero decimals, which could be a thousands group', () => {
    expect(parseInPointRegion('1.000')).toEqual({ error: 'tooManyDecimals' });
  });

  test.each(['−20', '-$20', '$-20', '20-', '(20.00)', '($20)'])('rejects "%s" as negative', (text) => {
    expect(parseInPointRegion(text)).toEqual({ error: 'negative' });
  });

  test.each(['€20', '20 eur', 'CA$20', '$20 CAD', 'R$ 20', '20 kr', '₩2000', 'CNY 20'])(
    'rejects "%s" as another currency',
    (text) => {
      expect(parseInPointRegion(text)).toEqual({ error: 'otherCurrency' });
    },
  );

  test.each(['.', '-', 'ABC', '12abc', '10-20', '12 34', '1$2', '1.2.3', '0,500', '1234,567', '5k'])(
    'rejects "%s" as invalid',
    (text) => {
      expect(parseInPointRegion(text)).toEqual({ error: 'invalid' });
    },
  );

  test('accepts the maximum amount', () => {
    expect(parseInPointRegion('10,000,000')).toEqual({ amount: 1_000_000_000 });
  });

  test('rejects one cent above the maximum', () => {
    expect(parseInPointRegion('10,000,000.01')).toEqual({ error: 'tooLarge' });
  });
});
