import type { ReactNode } from 'react';

import type { Fixture } from '@domain/contracts';
import { getReplyRestriction } from '@domain/playerStatus';

import { AvailabilityCard } from './AvailabilityCard';
import { CancellationCard } from './CancellationCard';
import { ReplyRestrictionCard } from './ReplyRestrictionCard';

export function ReplyCard({ fixture, now }: { fixture: Fixture; now: number }): ReactNode {
  const restriction = getReplyRestriction(fixture, now);
  if (restriction === 'cancelled') {
    return <CancellationCard organiserName={fixture.organiserName} />;
  }
  if (restriction !== null) {
    return <ReplyRestrictionCard fixture={fixture} restriction={restriction} />;
  }
  return (
    fixture.ownAttendee && <AvailabilityCard fixture={fixture} attendee={fixture.ownAttendee} />
  );
}
