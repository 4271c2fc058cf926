import type { ReactNode } from 'react';

import type { LedgerAttendee } from '@domain/contracts';
import { Avatar } from '@ui/shared/components';

import { useScaledWidth } from '../hooks/useScaledWidth';

const MIN_WIDTH_FOR_AVATAR = 350;

type AttendeeAvatarProps = { attendee: LedgerAttendee; size?: number };

/** Renders nothing on a narrow screen, where the name needs the width. */
export function AttendeeAvatar({ attendee, size }: AttendeeAvatarProps): ReactNode {
  if (useScaledWidth() < MIN_WIDTH_FOR_AVATAR) {
    return null;
  }
  return <Avatar id={attendee.userId ?? attendee.id} name={attendee.name} size={size} />;
}
