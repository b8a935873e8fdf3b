import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '@/constants/theme';
import { TYPICAL_CUES } from '@shared/body/observation';
import type { Mood } from '@shared/body/vocabulary';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** In a window narrower than this, for its text size, the words need the whole panel. */
const ROOM_FOR_FIGURE = 350;

interface Props {
  title: string;
  message: string;
  /** The figure's pose. Without one there is no figure. */
  mood?: Mood;
  tone?: Tone;
}

/** Opens the Paywall and each step of signing in. */
export function Intro({ title, message, mood, tone }: Props) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Panel tone={tone} style={styles.panel}>
      <Column grow gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="supporting">{message}</Text>
      </Column>
      {mood && width / fontScale >= ROOM_FOR_FIGURE && <DogFigure cues={TYPICAL_CUES[mood]} width={112} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexDirection: 'row', alignItems: 'center' } });
