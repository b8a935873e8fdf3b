import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, space, tones } from '@/constants/theme';
import { decodeRoute } from '@/lib/walks/route';
import { Icon } from '../../ui/Icon';
import { LINE } from './RouteSketch';
import { projectionFor } from './scene';

const SIZE = 68;

export function RouteThumbnail({ polyline }: { polyline: string }) {
  const route = decodeRoute(polyline);
  return (
    <View aria-hidden style={styles.well}>
      {route.length > 0 ? (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={projectionFor(route.flat(), SIZE, SIZE, space.stack).trace(route)}
            {...LINE}
            stroke={tones.teal.icon}
            strokeWidth={2}
          />
        </Svg>
      ) : (
        <Icon icon={Footprints} color={colors.caption} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
});
