import type { ReactNode } from 'react';

import type { LedgerAttendee } from '@domain/contracts';
import { Avatar } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';

type AttendeeAvatarProps = { attendee: LedgerAttendee; size?: number };

/** Renders nothing on a narrow screen, where the name needs the width. */
export function AttendeeAvatar({ attendee, size }: AttendeeAvatarProps): ReactNode {
  if (useIsNarrowScreen()) {
    return null;
  }
  return <Avatar id={attendee.userId ?? attendee.id} name={attendee.name} size={size} />;
}
