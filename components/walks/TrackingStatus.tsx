import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import { useDistanceUnit } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { formatShortLength } from '@/lib/walks/format';
import { WORST_ACCURACY_M } from '@/lib/walks/odometer';
import type { Signal } from '@/lib/walks/signal';
import type { LiveWalk } from '@/stores/walk';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const LOOKS = {
  good: { icon: LocateFixed, tone: 'green' },
  fair: { icon: LocateFixed, tone: 'amber' },
  rough: { icon: LocateOff, tone: 'red' },
  searching: { icon: LocateOff, tone: 'plain' },
  paused: { icon: Pause, tone: 'amber' },
} as const;

export function SignalTag({ signal }: { signal: Signal | 'paused' }) {
  return <Tag {...LOOKS[signal]} label={t(`walks.signal.${signal}`)} />;
}

/** The one thing that most needs saying about how the walk is being recorded. */
export function TrackingNotice({ live, signal }: { live: LiveWalk; signal: Signal | 'paused' }) {
  const unit = useDistanceUnit();
  if (live.saveFailed)
    return (
      <Notice
        tone="red"
        icon={CircleAlert}
        title={t('walks.live.unsavedTitle')}
        message={t('walks.live.unsaved')}
      />
    );
  if (live.interrupted)
    return (
      <Notice
        tone="amber"
        icon={Pause}
        title={t('walks.status.interrupted')}
        message={t('walks.live.interrupted')}
      />
    );
  if (signal === 'rough') {
    const message = t('walks.live.rough', {
      accuracy: formatShortLength(live.reception.latest?.accuracyM ?? 0, unit),
      needed: formatShortLength(WORST_ACCURACY_M, unit),
    });
    return <Notice tone="amber" icon={LocateOff} title={t('walks.live.roughTitle')} message={message} />;
  }
  return (
    live.reach === 'foreground' && (
      <Text variant="supporting" tone="amber">
        {t('walks.live.foreground')}
      </Text>
    )
  );
}
