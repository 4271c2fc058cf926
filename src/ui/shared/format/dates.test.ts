import '@ui/shared/i18n';

import {
  formatDayPhrase,
  formatElapsedTime,
  formatRelativeDateTime,
  formatTimePhrase,
} from './dates';

const NOW = Date.parse('2027-01-14T12:30Z');

it.each([
  ['2027-01-14T19:00Z', 'Today, 19:00'],
  ['2027-01-15T00:30Z', 'Tomorrow, 00:30'],
  ['2027-06-10T23:30Z', 'Fri 11 Jun, 00:30'],
])('formats the kick-off %s as %p', (time, expectedText) => {
  expect(formatRelativeDateTime(Date.parse(time), NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-13T23:00Z', 'yesterday'],
  ['2027-01-12T09:00Z', 'Tuesday'],
  ['2027-01-07T19:00Z', '7 Jan'],
])('formats the day of %s as %p', (time, expectedText) => {
  expect(formatDayPhrase(Date.parse(time), NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-14T21:30Z', 'at 21:30'],
  ['2027-01-15T00:30Z', 'tomorrow at 00:30'],
])('formats the time %s as %p', (time, expectedText) => {
  expect(formatTimePhrase(Date.parse(time), NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-14T12:29:30Z', 'just now'],
  ['2027-01-14T12:25Z', '5 min ago'],
  ['2027-01-14T09:30Z', '3 h ago'],
  ['2027-01-11T09:30Z', '3 days ago'],
])('formats the time since %s as %p', (time, expectedText) => {
  expect(formatElapsedTime(Date.parse(time), NOW)).toBe(expectedText);
});
