export type Coordinates = { lat: number; lng: number };

/** The URL scheme of the platform's maps app: `maps` on iOS, `geo` on Android. */
export type MapsScheme = 'maps' | 'geo';
