import { t } from 'i18next';

import type { Fixture } from '@domain/contracts';
import { getFirstName } from '@domain/names';
import type { ReplyRestriction } from '@domain/playerStatus';
import type { IconName } from '@ui/shared/components';
import type { Tone } from '@ui/shared/theme';

type Appearance = { icon: IconName; tone: Tone };

const APPEARANCES = {
  notInvited: { icon: 'account-clock-outline', tone: 'neutral' },
  removed: { icon: 'account-off-outline', tone: 'warning' },
  in: { icon: 'check', tone: 'success' },
  out: { icon: 'close', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'neutral' },
} as const satisfies Record<string, Appearance>;

export function describeReplyRestriction(
  fixture: Fixture,
  restriction: Exclude<ReplyRestriction, 'cancelled'>,
): Appearance & { title: string; message: string } {
  const organiser = getFirstName(fixture.organiserName);
  if (restriction !== 'kickedOff') {
    return {
      ...APPEARANCES[restriction],
      title: t(`player.restriction.${restriction}.title`),
      message: t(`player.restriction.${restriction}.message`, { organiser }),
    };
  }
  const availability = fixture.ownAttendee?.availability ?? 'pending';
  const hasPlayed = availability === 'in' && fixture.status === 'completed';
  return {
    ...APPEARANCES[availability],
    title: t(`player.finalReply.${hasPlayed ? 'played' : availability}`),
    message: t('player.finalReply.message', { organiser }),
  };
}
