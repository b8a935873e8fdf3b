import { useState } from 'react';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { shortDate } from '@/lib/health/wording';
import { describeMoodTrend, MOOD_RANGES, type MoodDay } from '@/lib/insights/moods';
import { sumOf, tallyMoods } from '@shared/insight/counts';
import { MOOD_LOOKS, MoodTag } from '../scans/MoodTag';
import { LaneChart } from '../ui/charts/LaneChart';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Segmented } from '../ui/Segmented';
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
  const lanes = LANES.map((mood) => ({
    mood,
    ...MOOD_LOOKS[mood],
    counts: days.map((day) => day.moods?.[mood] ?? 0),
  }));
  const title = t('insights.trend.title');

  return (
    <Panel>
      <PanelHeading label={title}>
        <Text variant="figure">{t('insights.trend.logged', { days: logged.length, range })}</Text>
      </PanelHeading>
      <Segmented
        label={title}
        choices={MOOD_RANGES.map((value) => ({
          value,
          label: t('insights.trend.range', { range: value }),
        }))}
        value={range}
        onChange={setRange}
      />
      {logged.length > 0 ? (
        <>
          <LaneChart label={[title, ...logged.map(speak)].join('. ')} days={days} lanes={lanes} />
          <Row wrap>
            {lanes.map(({ mood, counts }) => (
              <MoodTag key={mood} mood={mood} count={sumOf(counts, Number)} />
            ))}
          </Row>
          <Text variant="supporting">{describeMoodTrend(history, range)}</Text>
        </>
      ) : (
        <Row>
          <Column grow gap="none">
            <Text>{t('insights.trend.empty')}</Text>
            <Text variant="supporting">{t('insights.trend.emptyHint')}</Text>
          </Column>
          <DogFigure cues={MOOD_LOOKS.curious.pose} anatomy={dog} width={112} />
        </Row>
      )}
    </Panel>
  );
}
