import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Footprints from 'lucide-react-native/icons/footprints';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

const ACTIONS = [
  { name: 'scan', icon: ScanEye, href: '/translate?section=body' },
  { name: 'bark', icon: AudioLines, href: '/translate?section=bark' },
  { name: 'walk', icon: Footprints, href: '/log?section=walks' },
] as const;

export function QuickActions() {
  return (
    <Row align="stretch">
      {ACTIONS.map(({ name, icon, href }) => (
        <Button
          grow
          key={name}
          icon={icon}
          label={t(`home.${name}`)}
          onPress={() => router.navigate(href)}
          style={styles.tile}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'column', gap: space.xs, paddingHorizontal: 0, paddingVertical: 11 },
});
