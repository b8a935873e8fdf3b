import { CameraView } from 'expo-camera';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import type { useCamera } from '@/hooks/useCamera';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { TYPICAL_CUES } from '@shared/body/observation';
import { SettingsButton } from '../shell/SettingsButton';
import { Button } from '../ui/Button';
import { DogFigure } from '../ui/figure/DogFigure';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Brackets } from './Brackets';

const TALL_SCREEN = 700;

export function Viewfinder({
  camera: { attach, status, ...camera },
}: {
  camera: ReturnType<typeof useCamera>;
}) {
  const dog = useActiveDog();
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const guide = <IconButton icon={BookOpen} label={t('guide.title')} onPress={() => router.push('/guide')} />;

  if (status !== 'ready' && status !== 'starting') {
    return (
      <View style={styles.frame}>
        <Column style={styles.explanation}>
          <DogFigure cues={TYPICAL_CUES.curious} anatomy={dog} width={tall ? 190 : 64} />
          <Text variant="heading" centred role="heading" aria-level={2}>
            {t(`scanner.camera.${status}.title`)}
          </Text>
          <Text variant={tall ? 'body' : 'supporting'} tone="plain" centred>
            {t(`scanner.camera.${status}.message`)}
          </Text>
          <View style={styles.wide}>
            {status === 'unasked' && (
              <Button label={t('scanner.allowCamera')} onPress={camera.requestPermission} />
            )}
            {status === 'refused' && <SettingsButton askAgain={camera.requestPermission} />}
            {status === 'broken' && (
              <Button variant="secondary" label={t('common.retry')} onPress={camera.restart} />
            )}
          </View>
        </Column>
        <View style={styles.corner}>{guide}</View>
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      {camera.mounted && (
        <CameraView
          key={camera.viewProps.facing}
          ref={attach}
          style={StyleSheet.absoluteFill}
          {...camera.viewProps}
        />
      )}
      <Row spread style={styles.tools}>
        {guide}
        <Row>
          {!camera.front && (
            <IconButton
              icon={camera.torch ? Zap : ZapOff}
              filled={camera.torch}
              label={t(camera.torch ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={camera.toggleTorch}
            />
          )}
          <IconButton
            icon={SwitchCamera}
            label={t(camera.front ? 'scanner.useBack' : 'scanner.useFront')}
            onPress={camera.flip}
          />
        </Row>
      </Row>
      <View style={styles.target}>
        <View style={styles.ghost}>
          <DogFigure cues={TYPICAL_CUES.happy} anatomy={dog} width={tall ? 270 : 150} />
        </View>
        <Brackets />
      </View>
      <Row style={styles.hint}>
        <IconButton
          icon={ZoomOut}
          label={t('scanner.zoomOut')}
          disabled={!camera.zoomOut}
          onPress={camera.zoomOut}
        />
        <Text variant="supporting" centred grow numberOfLines={3} style={styles.hintText}>
          {t('scanner.frameHint', { name: dog.name })}
        </Text>
        <IconButton
          icon={ZoomIn}
          label={t('scanner.zoomIn')}
          disabled={!camera.zoomIn}
          onPress={camera.zoomIn}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.stack,
  },
  wide: { minWidth: 200 },
  corner: { position: 'absolute', top: 10, left: 10 },
  tools: { padding: 10, paddingBottom: 0 },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ghost: { opacity: 0.2 },
  hint: { padding: 10, backgroundColor: colors.scrim },
  hintText: { color: colors.text },
});
