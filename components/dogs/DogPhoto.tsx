import { Image } from 'expo-image';
import Dog from 'lucide-react-native/icons/dog';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon } from '../ui/Icon';

export function DogPhoto({ uri, size = 84 }: { uri: string | null; size?: number }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
      {uri ? (
        <Image source={{ uri }} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={Dog} size={size * 0.48} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
});
