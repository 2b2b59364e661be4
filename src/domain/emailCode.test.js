import { extractEmailCode } from './emailCode';

test.each([
  ['a partial code', '482', '482'],
  ['a grouped code', ' 482 913\n', '482913'],
  ['full-width digits', '４８２９１３', '482913'],
  ['a seventh digit', '4829137', '482913'],
  ['a sentence with other numbers', 'Jan 19: your 6-digit code is 482913. It lasts 10 minutes.', '482913'],
])('extracts the code from %s', (_description, input, expectedCode) => {
  expect(extractEmailCode(input)).toBe(expectedCode);
});
