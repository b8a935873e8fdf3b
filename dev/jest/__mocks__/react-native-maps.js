// The real package needs its native module as soon as it is imported, which every route is.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const regionsShown = [];

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => regionsShown.push(region) }), []);
  return <View testID="map" {...props} />;
}

export const Marker = (props) => <View testID="map-pin" {...props} />;
export const Polyline = (props) => <View testID="map-line" {...props} />;
