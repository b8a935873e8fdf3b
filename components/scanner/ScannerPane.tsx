import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAllowance } from '@/hooks/useAllowance';
import { useCamera } from '@/hooks/useCamera';
import { t } from '@/i18n';
import { pickPhoto, type RawPhoto } from '@/lib/device/photos';
import { handOverPhoto } from '@/stores/capture';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { Viewfinder } from './Viewfinder';

export function ScannerPane() {
  const camera = useCamera();
  const allowance = useAllowance('scans');
  const scan = useAction(async (getPhoto: () => Promise<RawPhoto | null>) => {
    const photo = (await allowance.admit()) && (await getPhoto());
    if (!photo) return;
    handOverPhoto(photo);
    router.push('/reading');
  });

  return (
    <ScrollArea>
      <Viewfinder camera={camera} />
      <Row spread style={styles.controls}>
        <SideButton
          icon={ImageIcon}
          label={t('scanner.library')}
          text={t('scanner.libraryShort')}
          onPress={() => scan.run(pickPhoto)}
        />
        <Touchable
          label={t('scanner.shutter')}
          disabled={camera.status !== 'ready'}
          onPress={() => scan.run(camera.capture)}
          style={styles.shutter}
        >
          <View style={styles.shutterFace} />
        </Touchable>
        <SideButton
          icon={ListChecks}
          label={t('scanner.guided')}
          text={t('scanner.guidedShort')}
          onPress={() => router.push('/guided')}
        />
      </Row>
    </ScrollArea>
  );
}

function SideButton({ icon, text, ...props }: TouchableProps & { icon: LucideIcon; text: string }) {
  return (
    <Touchable style={styles.side} {...props}>
      <Icon icon={icon} />
      <Text variant="caption" tone="violet" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs },
  shutter: {
    width: 76,
    height: 76,
    padding: 5,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: tones.violet.icon,
  },
  shutterFace: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
  side: {
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radii.iconButton,
    backgroundColor: colors.panel,
  },
});
