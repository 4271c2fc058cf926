import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerAttendee } from '@domain/contracts';
import { filterAttendees } from '@domain/ledgerFilters';
import { Card, Column, Divider, Row, Text } from '@ui/shared/components';

const AVAILABILITIES = ['in', 'pending', 'out'] as const;

/** Replaces the totals on a free fixture. */
export function AttendanceCard({ attendees }: { attendees: LedgerAttendee[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        {AVAILABILITIES.map(availability => {
          const label = t(`ledger.availability.${availability}`);
          const count = filterAttendees(attendees, availability).length;
          return (
            <Column
              key={availability}
              isFlexible
              accessible
              role="group"
              aria-label={`${label} ${count}`}
            >
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="title" color={availability === 'in' ? 'primary' : 'textPrimary'}>
                {count}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('ledger.totals.free')}
      </Text>
    </Card>
  );
}
