import { formatPence, parseFee } from './money';

describe('formatPence', () => {
  it.each([
    [0, '£0.00'],
    [435, '£4.35'],
    [4_000_000, '£40,000.00'],
  ])('formats %d as %s', (pence, expectedText) => {
    expect(formatPence(pence)).toBe(expectedText);
  });
});

describe('parseFee', () => {
  it.each([
    ['5', 500],
    ['£5', 500],
    [' £ 5. ', 500],
    ['5.5', 550],
    ['5,50', 550],
    ['4.35', 435],
    ['.50', 50],
    ['0', 0],
    ['£1,000', 100_000],
    ['1,000.00', 100_000],
  ])('parses %p as %d pence', (text, expectedPence) => {
    expect(parseFee(text)).toEqual({ pence: expectedPence });
  });

  it.each([
    ['', 'required'],
    ['five', 'notANumber'],
    ['1e2', 'notANumber'],
    ['-5', 'negative'],
    ['5.505', 'tooManyDecimals'],
    ['0,500', 'tooManyDecimals'],
    ['1000.01', 'tooHigh'],
  ])('refuses %p as %s', (text, expectedError) => {
    expect(parseFee(text)).toEqual({ error: expectedError });
  });
});
