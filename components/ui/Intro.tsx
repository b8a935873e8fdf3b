import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '@/constants/theme';
import { TYPICAL_CUES } from '@shared/body/observation';
import type { Mood } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';
import { DogFigure } from './figure/DogFigure';
import { Column } from './Layout';
import { Panel } from './Panel';
import { Text } from './Text';

/** The figure is hidden when window width / fontScale is below this value. */
const MIN_WIDTH_WITH_FIGURE = 350;

interface Props {
  title: string;
  message: string;
  /** The figure's pose. Without one there is no figure. */
  mood?: Mood;
  anatomy?: Anatomy;
  tone?: Tone;
}

/** A screen's header panel: title, message and optional dog figure. */
export function Intro({ title, message, mood, anatomy, tone }: Props) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Panel tone={tone} style={styles.panel}>
      <Column grow gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="supporting">{message}</Text>
      </Column>
      {mood && width / fontScale >= MIN_WIDTH_WITH_FIGURE && (
        <DogFigure cues={TYPICAL_CUES[mood]} anatomy={anatomy} width={112} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexDirection: 'row', alignItems: 'center' } });
