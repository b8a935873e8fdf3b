import type { LucideIcon } from 'lucide-react-native';
import Bone from 'lucide-react-native/icons/bone';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Hand from 'lucide-react-native/icons/hand';
import Moon from 'lucide-react-native/icons/moon';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import type { DiaryMood } from '@/lib/diary/entry';
import type { ScanResult } from '@/lib/scans/scan';
import { TYPICAL_CUES } from '@shared/body/observation';
import type { CueSet } from '@shared/body/vocabulary';
import { Tag } from '../ui/Tag';

type ShownMood = DiaryMood | ScanResult | 'unclear';

export const MOOD_LOOKS: Record<ShownMood, { icon: LucideIcon; tone: Tone; pose: CueSet }> = {
  happy: { icon: Sun, tone: 'green', pose: TYPICAL_CUES.happy },
  curious: { icon: Search, tone: 'teal', pose: TYPICAL_CUES.curious },
  alert: { icon: Zap, tone: 'amber', pose: TYPICAL_CUES.alert },
  anxious: { icon: CloudRain, tone: 'red', pose: TYPICAL_CUES.anxious },
  tired: {
    icon: Moon,
    tone: 'plain',
    pose: { posture: 'resting', head: 'resting', eyes: 'closed', tail: 'wrapped' },
  },
  playful: {
    icon: Volleyball,
    tone: 'green',
    pose: { posture: 'play_bow', tail: 'raised_loose', mouth: 'open_loose' },
  },
  hungry: { icon: Bone, tone: 'teal', pose: { ears: 'forward', head: 'raised', mouth: 'lick_or_yawn' } },
  attention: {
    icon: Hand,
    tone: 'teal',
    pose: { ears: 'forward', posture: 'paw_lift', head: 'raised', mouth: 'barking' },
  },
  unclear: { icon: CircleDashed, tone: 'plain', pose: { tail: 'hanging' } },
};

export function MoodTag({ mood, count }: { mood: ShownMood; count?: number }) {
  const { icon, tone } = MOOD_LOOKS[mood];
  const word = t(`common.moods.${mood}`);
  return <Tag icon={icon} tone={tone} label={count === undefined ? word : `${word} ${count}`} />;
}
