import { formatProPrice } from './price';

test.each([
  ['en', '€14.99'],
  ['de', '14,99\u00a0€'],
])('the price in locale %s is %s', (locale, expectedText) => {
  expect(formatProPrice(locale)).toBe(expectedText);
});
