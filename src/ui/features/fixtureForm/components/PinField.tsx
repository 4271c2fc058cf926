import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatCoordinates } from '@domain/venue/coordinates';
import type { Coordinates } from '@domain/venue/types';
import { usePlatform } from '@platform/context';
import {
  CardList,
  Icon,
  IconTile,
  ListRow,
  Row,
  Sheet,
  Text,
  TextButton,
} from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { KeepPinPrompt } from './KeepPinPrompt';
import { PinEditor } from './PinEditor';

type PinFieldProps = {
  pin: Coordinates | null;
  /** Whether the address has changed since the pin was set. */
  isStale: boolean;
  onChange: (pin: Coordinates | null) => void;
};

export function PinField({ pin, isStale, onChange }: PinFieldProps): ReactNode {
  const { t } = useTranslation();
  const { VenueMap } = usePlatform();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditorOpen(true);
  }

  function handleEditorSubmit(newPin: Coordinates | null): void {
    onChange(newPin);
    setIsEditorOpen(false);
  }

  return (
    <>
      {pin === null ? (
        <CardList>
          <ListRow
            hasChevron
            leading={<IconTile icon="map-marker-plus-outline" size={40} />}
            title={t('fixtureForm.pin.add')}
            subtitle={t('fixtureForm.pin.addHint')}
            onPress={openEditor}
          />
        </CardList>
      ) : (
        <CardList>
          {isStale && (
            <KeepPinPrompt onKeep={() => onChange(pin)} onRemove={() => onChange(null)} />
          )}
          {VenueMap && (
            <View aria-hidden style={styles.map}>
              <VenueMap pin={pin} />
            </View>
          )}
          <Row style={styles.summary}>
            {!VenueMap && <Icon name="map-marker" color="primary" />}
            <Text variant="caption" color="textSecondary" style={styles.position}>
              {t('fixtureForm.pin.position', { coordinates: formatCoordinates(pin) })}
            </Text>
            <TextButton label={t('fixtureForm.pin.change')} onPress={openEditor} />
          </Row>
        </CardList>
      )}
      <Sheet
        isOpen={isEditorOpen}
        label={t('fixtureForm.pin.title')}
        onClose={() => setIsEditorOpen(false)}
      >
        <PinEditor initialPin={pin} onSubmit={handleEditorSubmit} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 80 },
  summary: { paddingHorizontal: 14 },
  position: { flex: 1, paddingVertical: spacing.md },
});
