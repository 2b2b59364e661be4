import { getDefaultCurrency } from './currencies';

describe('getDefaultCurrency', () => {
  test('uses the currency of the device locale', () => {
    expect(getDefaultCurrency({ currencyCode: 'CAD', regionCode: 'US' })).toBe('CAD');
  });

  test('uses the region when the locale has no currency', () => {
    expect(getDefaultCurrency({ currencyCode: null, regionCode: 'FR' })).toBe('EUR');
  });

  test('falls back to USD for an unsupported currency', () => {
    expect(getDefaultCurrency({ currencyCode: 'KRW', regionCode: 'KR' })).toBe('USD');
  });
});
