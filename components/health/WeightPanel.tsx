import { useState } from 'react';
import { t } from '@/i18n';
import { weightIn } from '@/lib/health/amounts';
import type { HealthType } from '@/lib/health/entry';
import { type DayValue, WEIGHT_RANGES } from '@/lib/health/overview';
import { loggedDays, weightTrend } from '@/lib/health/trends';
import { shortDate } from '@/lib/health/wording';
import { useSettings } from '@/stores/settings';
import { LineChart } from '../ui/charts/LineChart';
import { Segmented } from '../ui/Segmented';
import { ChartPanel, EmptyChart } from './ChartPanel';

export function WeightPanel({ weights, onAdd }: { weights: DayValue[]; onAdd(type: HealthType): unknown }) {
  const unit = useSettings((settings) => settings.weightUnit);
  const [range, setRange] = useState<(typeof WEIGHT_RANGES)[number]>(WEIGHT_RANGES[0]);
  const year = weights.map(({ date, value }) => ({ date, value: value && weightIn(unit, value) }));
  const days = year.slice(-range);
  const weighed = loggedDays(days);
  const latest = loggedDays(year).at(-1);
  const title = t('health.types.weight');
  const spoken = weighed.map(({ date, value }) => `${shortDate(date)} ${value} ${unit}`);

  return (
    <ChartPanel
      title={title}
      headline={latest && { value: latest.value, unit: `${unit} · ${shortDate(latest.date)}` }}
      trend={weighed.length > 0 ? weightTrend(year, range, unit) : undefined}
    >
      {latest && (
        <Segmented
          label={t('health.charts.weightRange')}
          choices={WEIGHT_RANGES.map((value) => ({ value, label: t(`health.charts.ranges.last${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
      {weighed.length > 0 ? (
        <LineChart label={`${title}: ${spoken.join(', ')}`} days={days} />
      ) : (
        <EmptyChart type="weight" range={range} onAdd={onAdd} />
      )}
    </ChartPanel>
  );
}
