import { parseApr } from './percent';

describe('parseApr', () => {
  test.each([
    ['24,99 %', 24990],
    ['6.875', 6875],
    ['6,875', 6875],
    ['19.99% APR', 19990],
    ['１９．９％', 19900],
    ['0', 0],
    ['100', 100000],
  ])('parses "%s" to %i', (text, aprMilliPercent) => {
    expect(parseApr(text)).toEqual({ aprMilliPercent });
  });

  test.each([
    [' ', 'empty'],
    ['-1', 'negative'],
    ['1%2', 'invalid'],
    ['6.8755', 'tooManyDecimals'],
    ['100.001', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseApr(text)).toEqual({ error });
  });
});
