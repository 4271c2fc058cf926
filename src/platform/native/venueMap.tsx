import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLng, MapMarkerProps, MapViewProps, Region } from 'react-native-maps';

import type { VenueMapProps } from '../types';

export const UNITED_KINGDOM_REGION: Region = {
  latitude: 54.5,
  longitude: -3,
  latitudeDelta: 10,
  longitudeDelta: 10,
};
const STREET_LEVEL_SPAN = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

export function createVenueMap(
  MapView: ComponentType<MapViewProps>,
  Marker: ComponentType<MapMarkerProps>,
): ComponentType<VenueMapProps> {
  return function VenueMap({ pin, onPinChange }: VenueMapProps) {
    const coordinate = pin && { latitude: pin.lat, longitude: pin.lng };
    const isInteractive = onPinChange !== undefined;

    function handlePress(event: { nativeEvent: { coordinate: LatLng } }): void {
      const { latitude, longitude } = event.nativeEvent.coordinate;
      onPinChange?.({ lat: latitude, lng: longitude });
    }

    return (
      <View pointerEvents={isInteractive ? 'auto' : 'none'} style={StyleSheet.absoluteFill}>
        <MapView
          liteMode={!isInteractive}
          // Google Maps reports a tap on a labelled place through onPoiClick only.
          onPoiClick={handlePress}
          onPress={handlePress}
          pitchEnabled={false}
          region={coordinate ? { ...coordinate, ...STREET_LEVEL_SPAN } : UNITED_KINGDOM_REGION}
          rotateEnabled={false}
          style={StyleSheet.absoluteFill}
          toolbarEnabled={false}
        >
          {coordinate && <Marker coordinate={coordinate} />}
        </MapView>
      </View>
    );
  };
}
