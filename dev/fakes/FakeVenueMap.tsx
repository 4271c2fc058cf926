import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { VenueMapProps } from '@platform/types';
import { Icon } from '@ui/shared/components';

const TAPPED_COORDINATES = { lat: 53.8008, lng: -1.5491 };

/** A drawn street map. A tap anywhere selects `TAPPED_COORDINATES`. */
export function FakeVenueMap({ pin, onPinChange }: VenueMapProps): ReactNode {
  return (
    <View style={styles.map}>
      <Svg viewBox="0 0 360 120" preserveAspectRatio="xMidYMid slice" style={styles.fill}>
        <Rect width={360} height={120} fill="#ECF0EA" />
        <Path d="M80 -10C70 30 50 50 -10 100" stroke="#BFDBFE" strokeWidth={16} fill="none" />
        <Path d="M120 14H252L262 98L112 102Z" fill="#CBE8D0" />
        <Path
          d="M92 0V120M0 50H92M268 0L284 120M276 44H360M0 116L360 104"
          stroke="#FFFFFF"
          strokeWidth={7}
          fill="none"
        />
      </Svg>
      <View>{pin && <Icon name="map-marker" size={40} color="primary" />}</View>
      {onPinChange && (
        <Pressable
          role="button"
          aria-label="Map"
          onPress={() => onPinChange(TAPPED_COORDINATES)}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
