import type { ReactNode } from 'react';

import type { LedgerAttendee } from '@domain/contracts';
import { Avatar } from '@ui/shared/components';

type AttendeeAvatarProps = { attendee: LedgerAttendee; size?: number };

export function AttendeeAvatar({ attendee, size }: AttendeeAvatarProps): ReactNode {
  return <Avatar id={attendee.userId ?? attendee.id} name={attendee.name} size={size} />;
}
