import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';
import { WEEK } from '@/lib/health/daily';
import type { HealthType } from '@/lib/health/entry';
import type { DayValue } from '@/lib/health/overview';
import { intakeTrend, loggedDays } from '@/lib/health/trends';
import { BarChart } from '../ui/charts/BarChart';
import { ChartPanel, EmptyChart } from './ChartPanel';

interface Props {
  type: 'water' | 'meal';
  fortnight: DayValue[];
  onAdd(type: HealthType): unknown;
}

export function IntakePanel({ type, fortnight, onAdd }: Props) {
  const week = fortnight.slice(-WEEK);
  const empty = loggedDays(week).length === 0;
  const today = week.at(-1)?.value ?? 0;
  const title = t(`health.charts.${type}.title`);
  const spoken = week.map(({ date, value }, index) => {
    const day = index === WEEK - 1 ? t('health.today') : format(parseISO(date), 'EEEE');
    return `${day} ${t(`health.charts.${type}.amount`, { count: value ?? 0 })}`;
  });

  return (
    <ChartPanel
      title={title}
      headline={
        empty ? undefined : { value: today, unit: t(`health.charts.${type}.today`, { count: today }) }
      }
      trend={empty ? undefined : intakeTrend(type, fortnight)}
    >
      {empty && <EmptyChart type={type} range={WEEK} onAdd={onAdd} />}
      <BarChart label={`${title}: ${spoken.join(', ')}`} days={week} />
    </ChartPanel>
  );
}
