import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createVenueMap, UNITED_KINGDOM_REGION } from './venueMap';

const PIN = { lat: 53.8155, lng: -1.6017 };
const COORDINATE = { latitude: 53.8155, longitude: -1.6017 };

const VenueMap = createVenueMap(
  props => <View accessibilityLabel="Map" {...props} />,
  props => <View accessibilityLabel="Marker" {...props} />,
);

it('shows the United Kingdom without a pin', () => {
  render(<VenueMap pin={null} />);

  expect(screen.getByLabelText('Map')).toHaveProp('region', UNITED_KINGDOM_REGION);
});

it('shows no marker without a pin', () => {
  render(<VenueMap pin={null} />);

  expect(screen.queryByLabelText('Marker')).toBeNull();
});

it('centres the region on the pin', () => {
  render(<VenueMap pin={PIN} />);

  expect(screen.getByLabelText('Map').props.region).toMatchObject(COORDINATE);
});

it('shows a marker at the pin', () => {
  render(<VenueMap pin={PIN} />);

  expect(screen.getByLabelText('Marker')).toHaveProp('coordinate', COORDINATE);
});

it.each(['press', 'poiClick'])('reports the coordinates of a %s event', eventName => {
  const onPinChange = jest.fn();
  render(<VenueMap onPinChange={onPinChange} pin={null} />);

  fireEvent(screen.getByLabelText('Map'), eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPinChange).toHaveBeenCalledWith(PIN);
});

it('ignores touches without onPinChange', () => {
  render(<VenueMap pin={PIN} />);

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
