import type { IconName } from '@ui/shared/components/primitives/Icon';

type SportStyle = { icon: IconName; markingsPath: string };

// SVG paths on a 360 × 230 playing area.
const BOUNDARY = 'M0 0H360V230H0Z';
const HALFWAY_LINE = 'M180 0V230';
const FOOTBALL_PITCH = `${BOUNDARY}${HALFWAY_LINE}M144 115a36 36 0 1 0 72 0a36 36 0 1 0 -72 0M0 52H58V178H0M0 86H22V144H0M58 90a30 30 0 0 1 0 50M360 52H302V178H360M360 86H338V144H360M302 90a30 30 0 0 0 0 50`;
const NETBALL_COURT = `${BOUNDARY}M120 0V230M240 0V230M168 115a12 12 0 1 0 24 0a12 12 0 1 0 -24 0M0 47a68 68 0 0 1 0 136M360 47a68 68 0 0 0 0 136`;
const BASKETBALL_COURT = `${BOUNDARY}${HALFWAY_LINE}M154 115a26 26 0 1 0 52 0a26 26 0 1 0 -52 0M0 18H28a97 97 0 0 1 0 194H0M0 85H72V145H0M72 89a26 26 0 0 1 0 52M360 18H332a97 97 0 0 0 0 194H360M360 85H288V145H360M288 89a26 26 0 0 0 0 52`;
const RUGBY_PITCH = `${BOUNDARY}${HALFWAY_LINE}M32 0V230M96 0V230M264 0V230M328 0V230M148 10v26m0 20v26m0 20v26m0 20v26m0 20v26M212 10v26m0 20v26m0 20v26m0 20v26m0 20v26M18 100H32M18 130H32`;
const HOCKEY_PITCH = `${BOUNDARY}${HALFWAY_LINE}M90 0V230M270 0V230M0 50a56 56 0 0 1 56 56v18a56 56 0 0 1 -56 56M360 50a56 56 0 0 0 -56 56v18a56 56 0 0 0 56 56`;

const STYLES_BY_SPORT = new Map<string, SportStyle>([
  ['Five-a-side', { icon: 'soccer', markingsPath: FOOTBALL_PITCH }],
  ['Sunday league', { icon: 'soccer-field', markingsPath: FOOTBALL_PITCH }],
  ['Netball', { icon: 'basketball-hoop-outline', markingsPath: NETBALL_COURT }],
  ['Basketball', { icon: 'basketball', markingsPath: BASKETBALL_COURT }],
  ['Rugby', { icon: 'rugby', markingsPath: RUGBY_PITCH }],
  ['Hockey', { icon: 'hockey-sticks', markingsPath: HOCKEY_PITCH }],
]);

const OTHER_SPORT_STYLE: SportStyle = { icon: 'whistle-outline', markingsPath: FOOTBALL_PITCH };

export const LISTED_SPORTS = [...STYLES_BY_SPORT.keys()];

export function getSportStyle(sport = ''): SportStyle {
  return STYLES_BY_SPORT.get(sport) ?? OTHER_SPORT_STYLE;
}
