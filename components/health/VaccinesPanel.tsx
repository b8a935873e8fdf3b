import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { t } from '@/i18n';
import type { DueVaccine } from '@/lib/health/overview';
import { describeDue, shortDate } from '@/lib/health/wording';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { HeadedRows } from './HeadedRows';

const LOOKS = {
  overdue: { tone: 'red', icon: CircleAlert },
  soon: { tone: 'amber', icon: Clock },
  later: { tone: 'green', icon: Check },
} as const;

export function VaccinesPanel({
  vaccines,
  onAdd,
}: {
  vaccines: DueVaccine[];
  onAdd(name?: string): unknown;
}) {
  const worst = vaccines[0]?.status;
  const count = vaccines.filter(({ status }) => status === worst).length;
  return (
    <HeadedRows
      label={t('health.vaccines.title')}
      tag={worst && <Tag {...LOOKS[worst]} label={t(`health.vaccines.${worst}`, { count })} />}
    >
      {vaccines.map(({ name, dueNext, inDays, status }) => (
        <ListRow
          key={name}
          label={name}
          detail={describeDue(inDays)}
          accessibilityHint={t('health.vaccines.logNext')}
          onPress={() => onAdd(name)}
        >
          <Text variant="figure" tone={LOOKS[status].tone}>
            {shortDate(dueNext)}
          </Text>
        </ListRow>
      ))}
      {!worst && (
        <ListRow
          label={t('health.vaccines.empty')}
          detail={t('health.vaccines.emptyHint')}
          onPress={() => onAdd()}
        />
      )}
    </HeadedRows>
  );
}
