import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Search from 'lucide-react-native/icons/search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Telescope from 'lucide-react-native/icons/telescope';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '@/constants/theme';
import type { BadgeId } from '@/lib/progress/badges';
import type { Badge } from '@/lib/progress/records';
import { Icon } from '../ui/Icon';

const ICONS: Record<BadgeId, LucideIcon> = {
  first_scan: ScanEye,
  first_bark: AudioLines,
  first_walk: Footprints,
  first_health: HeartPulse,
  notes_5: NotebookPen,
  streak_7: Flame,
  scans_10: Search,
  walks_20: Route,
  health_30: Stethoscope,
  level_5: HeartHandshake,
  scans_50: Telescope,
  streak_30: CalendarCheck,
};

/** Solid amber once it is unlocked, and a dashed outline until then. */
export function Medal({ badge: { id, unlockedAt }, size }: { badge: Badge; size: number }) {
  const locked = unlockedAt === null;
  return (
    <View style={[styles.medal, locked ? styles.locked : styles.unlocked, { width: size, height: size }]}>
      <Icon icon={ICONS[id]} color={locked ? colors.supporting : colors.page} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  locked: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldEdge,
    backgroundColor: colors.page,
  },
  unlocked: { borderWidth: 3, borderColor: tones.amber.text, backgroundColor: tones.amber.icon },
});
