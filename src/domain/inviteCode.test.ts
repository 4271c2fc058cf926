import { isPartialInviteCode, parseInviteCode } from './inviteCode';

describe('parseInviteCode', () => {
  it.each([
    'K7QM4XTD',
    'k7qm-4xtd',
    ' K7QM 4XTD\n',
    'K7QM\u00a0\u2013\u00a04XTD',
    '\u202aK7QM4XTD\u202c',
    '"K7QM 4XTD".',
    'https://stumpup.example/join/K7QM4XTD',
    'https://stumpup.example/join/k7qm4xtd/?utm_source=chat',
    'stumpup://join/K7QM4XTD',
    'Join Code BLUE 2027 on Stump Up: https://stumpup.example/join/K7QM4XTD\n\nOr enter the code K7QM 4XTD in the app.',
    'Or enter the code K7QM 4XTD in the app.',
  ])('reads the code from %j', text => {
    expect(parseInviteCode(text)).toBe('K7QM4XTD');
  });

  it.each([
    '',
    'K7QM4XT',
    'K7QM4XTD9',
    'https://stu',
    'https://stumpup.example/g/K7QM4XTD',
    'Send the code when able',
  ])('returns null for %j', text => {
    expect(parseInviteCode(text)).toBeNull();
  });
});

describe('isPartialInviteCode', () => {
  it('does not count separators', () => {
    expect(isPartialInviteCode('K7QM - 4XT')).toBe(true);
  });

  it('is false for text that is longer than a code', () => {
    expect(isPartialInviteCode('K7QM4XTD9')).toBe(false);
  });
});
