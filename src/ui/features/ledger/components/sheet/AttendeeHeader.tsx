import type { ReactNode } from 'react';

import { formatPence } from '@domain/money';
import { Column, Row, Text } from '@ui/shared/components';

import { describeAvailability, describeReference, joinDetails } from '../../describeAttendee';
import type { AttendeeProps } from '../../types';
import { AttendeeAvatar } from '../AttendeeAvatar';
import { AttendeeBadge } from '../AttendeeBadge';

export function AttendeeHeader({ fixture, attendee }: AttendeeProps): ReactNode {
  const amountPence = attendee.paymentAmountPence ?? attendee.owedPence;
  return (
    <Row gap="md">
      <AttendeeAvatar attendee={attendee} size={52} />
      <Column isFlexible>
        <Text variant="heading" role="heading">
          {attendee.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            describeAvailability(fixture, attendee),
            fixture.feePence > 0 ? describeReference(attendee) : null,
          ])}
        </Text>
      </Column>
      <Column align="flex-end">
        {amountPence > 0 && (
          <Text variant="heading" isTabular>
            {formatPence(amountPence)}
          </Text>
        )}
        <AttendeeBadge attendee={attendee} />
      </Column>
    </Row>
  );
}
