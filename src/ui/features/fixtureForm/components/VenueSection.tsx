import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSameVenueName } from '@domain/venue/recentVenues';
import type { Coordinates, Venue } from '@domain/venue/types';
import { Chip, ChipGroup, FormTextField, Section } from '@ui/shared/components';

import { type FixtureForm, USER_EDIT_OPTIONS } from '../hooks/useFixtureForm';
import { buildPinValue, isPinStale } from '../schema';
import { PinField } from './PinField';

type VenueSectionProps = { form: FixtureForm; recentVenues: Venue[] };

export function VenueSection({ form, recentVenues }: VenueSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [venueName, venueAddress] = useWatch({ control, name: ['venueName', 'venueAddress'] });
  const { value: pin, onChange: setPinValue } = useController({ control, name: 'pin' }).field;

  function selectVenue(venue: Venue): void {
    setPinValue(buildPinValue(venue));
    form.setValue('venueName', venue.venueName, USER_EDIT_OPTIONS);
    form.setValue('venueAddress', venue.venueAddress, USER_EDIT_OPTIONS);
  }

  function setPin(coordinates: Coordinates | null): void {
    setPinValue(coordinates && { ...coordinates, address: venueAddress.trim() });
    // The schema reports a stale pin on the address field.
    if (form.getFieldState('venueAddress').invalid) {
      form.trigger('venueAddress');
    }
  }

  function handleAddressBlur(): void {
    // A pin that was set before any address belongs to the first address typed.
    if (pin?.address === '') {
      setPin(pin);
    }
  }

  return (
    <Section title={t('fixtureForm.venue.title')}>
      {recentVenues.length > 0 && (
        <ChipGroup overflow="scroll">
          {recentVenues.map(venue => (
            <View key={venue.venueName} style={styles.chip}>
              <Chip
                role="radio"
                icon="history"
                label={venue.venueName}
                isSelected={isSameVenueName(venue.venueName, venueName)}
                onPress={() => selectVenue(venue)}
              />
            </View>
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name="venueName"
        label={t('fixtureForm.venue.name')}
        placeholder={t('fixtureForm.venue.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('venueAddress')}
      />
      <FormTextField
        control={control}
        name="venueAddress"
        label={t('fixtureForm.venue.address')}
        placeholder={t('fixtureForm.venue.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="done"
        onBlur={handleAddressBlur}
      />
      <PinField pin={pin} isStale={isPinStale(pin, venueAddress)} onChange={setPin} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260 },
});
