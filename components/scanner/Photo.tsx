import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { t } from '@/i18n';
import { useBreath } from '../ui/motion';
import { Brackets } from './Brackets';

interface Props {
  uri?: string;
  /** Without it, the photo takes the spare room. */
  height?: number;
  beingRead?: boolean;
}

const BreathingBrackets = () => <Brackets opacity={useBreath()} />;

export function Photo({ uri, height, beingRead }: Props) {
  return (
    <View style={[styles.well, height ? { height } : styles.grow]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={t('scanner.photo')}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {beingRead && <BreathingBrackets />}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  grow: { flexGrow: 1, minHeight: 200 },
});
