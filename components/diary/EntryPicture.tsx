import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useActiveDog } from '@/hooks/useDogs';
import type { DiaryEntry } from '@/lib/diary/entry';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { DogFigure } from '../ui/figure/DogFigure';
import { Icon } from '../ui/Icon';

const ICONS = { note: NotebookPen, walk: Footprints };

/** A scan is drawn as the figure in its mood; a note or a walk has its icon. */
export function EntryPicture({
  type,
  mood,
}: {
  type: DiaryEntry['type'];
  mood: keyof typeof MOOD_LOOKS | null;
}) {
  const dog = useActiveDog();
  return (
    <View style={styles.well}>
      {type === 'scan' ? (
        <DogFigure cues={MOOD_LOOKS[mood ?? 'unclear'].pose} anatomy={dog} width={46} />
      ) : (
        <Icon icon={ICONS[type]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
