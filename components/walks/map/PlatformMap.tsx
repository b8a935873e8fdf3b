import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { space, tones } from '@/constants/theme';
import { t } from '@/i18n';
import { boundsOf, metresPerDegree, type Place } from '@/lib/walks/geometry';
import { IconButton } from '../../ui/IconButton';
import { useReducedMotion } from '../../ui/motion';
import { anchorOf, Pin, PIN_SIZE } from './Pin';
import { RouteSketch } from './RouteSketch';
import { NARROWEST_VIEW_M, type Scene } from './scene';

const ROOM_AROUND_ROUTE = 1.5;
const GLIDE_MS = 400;

const coordinateOf = ({ lat, lng }: Place) => ({ latitude: lat, longitude: lng });

function regionAround(places: Place[]) {
  const { centre, widthM, heightM } = boundsOf(places, NARROWEST_VIEW_M);
  const { east, north } = metresPerDegree(centre);
  return {
    ...coordinateOf(centre),
    latitudeDelta: Math.min(180, (ROOM_AROUND_ROUTE * heightM) / north),
    longitudeDelta: Math.min(360, (ROOM_AROUND_ROUTE * widthM) / east),
  };
}

/** It keeps the whole route in view until the owner takes hold of it. */
function FollowingMap({ route, pins }: Scene) {
  const map = useRef<MapView>(null);
  const still = useReducedMotion();
  const [ready, setReady] = useState(false);
  const [held, setHeld] = useState(false);
  const [initialRegion] = useState(() => regionAround([...route.flat(), ...pins]));

  useEffect(() => {
    if (!ready || held) return;
    map.current?.animateToRegion(regionAround([...route.flat(), ...pins]), still ? 0 : GLIDE_MS);
  }, [ready, held, still, route, pins]);

  return (
    <>
      <View style={StyleSheet.absoluteFill} onTouchStart={() => setHeld(true)}>
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={initialRegion}
          onMapReady={() => setReady(true)}
          userInterfaceStyle="dark"
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
        >
          {route.map((line, index) => (
            <Polyline
              key={index}
              coordinates={line.map(coordinateOf)}
              strokeColor={tones.teal.text}
              strokeWidth={4}
            />
          ))}
          {pins.map((pin, index) => (
            <Marker
              key={pin.key}
              coordinate={coordinateOf(pin)}
              title={pin.title}
              zIndex={index}
              // Google's map reads the anchor, and Apple's the offset.
              anchor={{ x: 0.5, y: anchorOf(pin) }}
              centerOffset={{ x: 0, y: (0.5 - anchorOf(pin)) * PIN_SIZE }}
            >
              <Pin kind={pin.kind} number={pin.number} />
            </Marker>
          ))}
        </MapView>
      </View>
      {held && (
        <IconButton
          icon={LocateFixed}
          label={t('walks.map.follow')}
          onPress={() => setHeld(false)}
          style={styles.follow}
        />
      )}
    </>
  );
}

/** On Android without a Maps key, mounting the map would crash the app. */
export function PlatformMap(scene: Scene) {
  const available = Platform.OS === 'ios' || process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return available ? <FollowingMap {...scene} /> : <RouteSketch {...scene} />;
}

const styles = StyleSheet.create({ follow: { position: 'absolute', top: space.stack, right: space.stack } });
