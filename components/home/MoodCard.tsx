import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/constants/theme';
import { useLatestMood } from '@/hooks/useDiary';
import { t } from '@/i18n';
import { clockTime, dayOf } from '@/lib/days';
import { dayName } from '@/lib/diary/day-name';
import type { Dog } from '@/lib/dogs/profile';
import { useToday } from '@/stores/today';
import { addressOf, kindOf } from '../diary/entry-kinds';
import { ScanMarks } from '../diary/ScanMarks';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { PressablePanel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** The latest mood from any source. It opens the record that the mood came from. */
export function MoodCard({ dog }: { dog: Dog }) {
  const entry = useLatestMood(dog.id);
  const today = useToday();
  const { width } = useWindowDimensions();
  if (entry === undefined) return <Skeleton heights={[118]} />;
  const earlier = entry && dayOf(entry.createdAt) !== today;
  return (
    <PressablePanel
      style={styles.card}
      onPress={() => router.navigate(entry ? addressOf(entry) : '/translate?section=body')}
    >
      <Row>
        <Column grow gap={entry ? 'none' : 'xs'}>
          <Text variant="capitals">{t(earlier ? 'home.lastMood' : 'home.todaysMood')}</Text>
          {entry?.mood ? (
            <>
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {t(`common.moods.${entry.mood}`)}
              </Text>
              <Text variant="supporting">
                {t(`diary.kinds.${kindOf(entry)}`)}
                {' · '}
                {earlier ? (
                  dayName(entry.createdAt, today)
                ) : (
                  <Text variant="figure">{clockTime(entry.createdAt)}</Text>
                )}
              </Text>
            </>
          ) : (
            <Text>{t('home.noMood')}</Text>
          )}
        </Column>
        <DogFigure
          cues={MOOD_LOOKS[entry?.mood ?? 'unclear'].pose}
          anatomy={dog}
          width={Math.min(126, width * 0.32)}
        />
      </Row>
      {entry?.scan && <ScanMarks scan={entry.scan} />}
    </PressablePanel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.stack } });
