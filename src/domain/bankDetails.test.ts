import { normaliseBankNumber, previewReference } from './bankDetails';

it.each([
  ['04-00-04', '040004'],
  ['04 00 04', '040004'],
  ['04\u201300\u221204', '040004'],
  ['\u202a0123\u00a04567\u202c\n', '01234567'],
  ['０４０００４', '040004'],
  ['gb82 west 1234 5698 7654 32', 'GB82WEST12345698765432'],
])('normalises the bank number %j to %p', (text, expectedNumber) => {
  expect(normaliseBankNumber(text)).toBe(expectedNumber);
});

it.each([
  ['FIVES', 'FIVES DAN H'],
  ['', 'DAN H'],
  [" Siân's  5s! ", 'SIANS 5S DAN H'],
  ['Thursday Fives', 'THURSDAY FIV DAN H'],
  ['Wednesday 5 a side', 'WEDNESDAY 5 DAN H'],
])('previews the reference for the hint %p as %p', (referenceHint, expectedReference) => {
  expect(previewReference(referenceHint, 'DAN H')).toBe(expectedReference);
});
