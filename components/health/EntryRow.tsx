import { t } from '@/i18n';
import type { HealthEntry } from '@/lib/health/entry';
import { describeEntry, describeMoment, shortDate } from '@/lib/health/wording';
import { useSettings } from '@/stores/settings';
import Pencil from 'lucide-react-native/icons/pencil';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { HEALTH_ICONS } from './icons';

export function EntryRow({ entry, onEdit }: { entry: HealthEntry; onEdit(entry: HealthEntry): void }) {
  const unit = useSettings((settings) => settings.weightUnit);
  const lines = [
    `${t(`health.types.${entry.type}`)} · ${describeMoment(entry.at)}`,
    entry.dueNext && t('health.history.due', { date: shortDate(entry.dueNext) }),
    entry.note,
  ];
  return (
    <ListRow
      icon={HEALTH_ICONS[entry.type]}
      tone="plain"
      label={describeEntry(entry, unit)}
      detail={lines.filter(Boolean).join('\n')}
      accessibilityHint={t('health.edit')}
      onPress={() => onEdit(entry)}
    >
      <Icon icon={Pencil} size={18} />
    </ListRow>
  );
}
