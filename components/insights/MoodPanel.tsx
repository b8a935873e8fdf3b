import { useState } from 'react';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { shortDate } from '@/lib/health/wording';
import { describeMoodTrend, MOOD_RANGES, type MoodDay } from '@/lib/insights/moods';
import { tallyMoods } from '@shared/insight/counts';
import { MOOD_LOOKS, MoodTag } from '../scans/MoodTag';
import { LaneChart } from '../ui/charts/LaneChart';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { PillChoice } from '../ui/Pill';
import { Text } from '../ui/Text';

const LANES = ['happy', 'curious', 'tired', 'alert', 'anxious'] as const;

function speak(day: MoodDay): string {
  const moods = tallyMoods([day]).ranked.map(({ mood, count }) => `${t(`common.moods.${mood}`)} ${count}`);
  return `${shortDate(day.date)}: ${moods.join(', ')}`;
}

export function MoodPanel({ dog, history }: { dog: Dog; history: MoodDay[] }) {
  const [range, setRange] = useState<number>(MOOD_RANGES[0]);
  const days = history.slice(-range);
  const logged = days.filter((day) => day.moods);
  const title = t('insights.trend.title');

  return (
    <Panel>
      <PanelHeading label={title}>
        <PillChoice
          label={title}
          choices={MOOD_RANGES.map((value) => ({
            value,
            label: t('insights.trend.range', { range: value }),
          }))}
          value={range}
          onChange={setRange}
        />
      </PanelHeading>
      {logged.length > 0 ? (
        <>
          <LaneChart
            label={[title, ...logged.map(speak)].join('. ')}
            days={days}
            lanes={LANES.map((mood) => ({
              ...MOOD_LOOKS[mood],
              counts: days.map((day) => day.moods?.[mood] ?? 0),
            }))}
          />
          <Row wrap>
            {tallyMoods(days).ranked.map(({ mood, count }) => (
              <MoodTag key={mood} mood={mood} count={count} />
            ))}
          </Row>
          <Text variant="supporting">{describeMoodTrend(history, range)}</Text>
        </>
      ) : (
        <Row>
          <Column grow gap="none">
            <Text>{t('insights.trend.empty', { range })}</Text>
            <Text variant="supporting">{t('insights.trend.emptyHint')}</Text>
          </Column>
          <DogFigure cues={MOOD_LOOKS.curious.pose} anatomy={dog} width={112} />
        </Row>
      )}
    </Panel>
  );
}
