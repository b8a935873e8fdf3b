import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { t } from '@/i18n';
import { ListRow } from '../ui/ListRow';
import { RowsPanel } from '../ui/Panel';

/** One for each limit of the free plan. */
export const BENEFITS = [
  { limit: 'scans', icon: ScanEye },
  { limit: 'chatMessages', icon: MessageCircle },
  { limit: 'tracks', icon: Music },
] as const;

export function Benefits() {
  return (
    <RowsPanel>
      {BENEFITS.map(({ limit, icon }) => (
        <ListRow
          key={limit}
          icon={icon}
          tone="amber"
          label={t(`premium.benefits.${limit}.title`)}
          detail={t(`premium.benefits.${limit}.message`)}
        />
      ))}
    </RowsPanel>
  );
}
