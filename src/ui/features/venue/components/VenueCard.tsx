import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Fixture } from '@domain/contracts';
import { getVenuePin } from '@domain/venue/coordinates';
import { usePlatform } from '@platform/context';
import { Button, CardList, Column, IconTile, Row, Text } from '@ui/shared/components';

import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useOpenDirections } from '../hooks/useOpenDirections';

export function VenueCard({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useTranslation();
  const { VenueMap } = usePlatform();
  const openDirections = useOpenDirections(fixture);
  const addToCalendar = useAddToCalendar(fixture);
  const { venueName, venueAddress } = fixture;
  const pin = getVenuePin(fixture);
  const hasMap = VenueMap !== null && pin !== null;

  return (
    <CardList>
      {hasMap && (
        <View aria-hidden style={styles.map}>
          <VenueMap pin={pin} />
        </View>
      )}
      <Column gap="md" style={styles.details}>
        <Row gap="md">
          {!hasMap && <IconTile icon="map-marker-radius-outline" />}
          <Column isFlexible>
            <Text variant="label">{venueName}</Text>
            <Text selectable variant="caption" color="textSecondary">
              {venueAddress}
            </Text>
          </Column>
        </Row>
        <Row canWrap>
          <Button
            isFlexible
            size="small"
            variant="tonal"
            icon="navigation-variant"
            label={t('venue.directions')}
            accessibilityLabel={t('venue.directionsTo', { venueName })}
            onPress={openDirections}
          />
          {fixture.status === 'scheduled' && (
            <Button
              isFlexible
              size="small"
              variant="tonal"
              icon="calendar-plus"
              label={t('venue.addToCalendar')}
              onPress={addToCalendar}
            />
          )}
        </Row>
      </Column>
    </CardList>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  details: { padding: 14 },
});
