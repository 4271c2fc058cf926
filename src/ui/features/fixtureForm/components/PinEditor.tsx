import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '@domain/venue/coordinates';
import { parsePin } from '@domain/venue/parsePin';
import type { Coordinates } from '@domain/venue/types';
import { usePlatform } from '@platform/context';
import { Button, CardList, CentredHeading, Icon, Notice, TextField } from '@ui/shared/components';

type PinEditorProps = {
  initialPin: Coordinates | null;
  /** Receives null when the pin is removed. */
  onSubmit: (pin: Coordinates | null) => void;
};

export function PinEditor({ initialPin, onSubmit }: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const { VenueMap } = usePlatform();
  const [text, setText] = useState(initialPin ? formatCoordinates(initialPin) : '');
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const result = parsePin(text);
  const pin = 'pin' in result ? result.pin : null;
  // More typing can resolve any error but a short link, so the others wait for a submit.
  const isErrorVisible =
    'error' in result && (result.error === 'shortLink' || text === rejectedText);

  function submitPin(): void {
    if (pin) {
      onSubmit(pin);
    } else {
      setRejectedText(text);
    }
  }

  return (
    <>
      <CentredHeading
        title={t('fixtureForm.pin.title')}
        message={t(`fixtureForm.pin.${VenueMap ? 'instructionsWithMap' : 'instructions'}`)}
      />
      <TextField
        selectTextOnFocus
        label={t('fixtureForm.pin.input')}
        placeholder={t('fixtureForm.pin.inputPlaceholder')}
        error={isErrorVisible ? t(`fixtureForm.pin.errors.${result.error}`) : undefined}
        trailing={pin && <Icon name="check-circle" size={20} color="primary" />}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPin}
      />
      {'pin' in result && result.isApproximate && (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          message={t('fixtureForm.pin.approximate')}
        />
      )}
      {VenueMap && (
        <CardList>
          <View style={styles.map}>
            <VenueMap pin={pin} onPinChange={tappedPin => setText(formatCoordinates(tappedPin))} />
          </View>
        </CardList>
      )}
      <Button label={t('fixtureForm.pin.confirm')} onPress={submitPin} />
      {initialPin && (
        <Button
          variant="secondary"
          icon="map-marker-off-outline"
          label={t('fixtureForm.pin.remove')}
          onPress={() => onSubmit(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 5 / 3 },
});
