import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { clockTime } from '@/lib/days';
import type { DiaryRow } from '@/lib/diary/records';
import { isClear } from '@/lib/scans/scan';
import { formatDistance, formatDuration } from '@/lib/walks/format';
import { useSettings } from '@/stores/settings';
import { MoodTag } from '../scans/MoodTag';
import { Column, Row } from '../ui/Layout';
import { PressablePanel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { addressOf, kindOf } from './entry-kinds';
import { EntryPicture } from './EntryPicture';
import { ScanMarks } from './ScanMarks';

interface Props {
  entry: DiaryRow;
  onEditNote(note: DiaryRow): void;
}

export function EntryCard({ entry, onEditNote }: Props) {
  const unit = useSettings((settings) => settings.distanceUnit);
  const { scan, walk } = entry;
  const mood = scan ? (isClear(scan) ? scan.result : 'unclear') : entry.mood;
  const words = scan?.explanation ?? entry.text;
  return (
    <PressablePanel
      style={styles.card}
      onPress={() => (entry.type === 'note' ? onEditNote(entry) : router.navigate(addressOf(entry)))}
    >
      <Row wrap spread>
        <Row gap="stack">
          <EntryPicture type={entry.type} mood={mood} />
          <Column gap="none">
            <Text variant="strong">{t(`diary.kinds.${kindOf(entry)}`)}</Text>
            <Text variant="figure">{clockTime(entry.createdAt)}</Text>
          </Column>
        </Row>
        {mood && <MoodTag mood={mood} />}
      </Row>
      {scan && <ScanMarks scan={scan} />}
      {words ? <Text numberOfLines={scan ? 3 : 6}>{words}</Text> : null}
      {walk && (
        <Text>
          {t('diary.walked', {
            distance: formatDistance(walk.distanceM, unit),
            duration: formatDuration(walk.movingS),
          })}
        </Text>
      )}
    </PressablePanel>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, padding: space.md } });
