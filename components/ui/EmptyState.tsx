import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { TYPICAL_CUES } from '@shared/body/observation';
import type { CueSet } from '@shared/body/vocabulary';
import { DogFigure } from './figure/DogFigure';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  pose?: CueSet;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, pose = TYPICAL_CUES.curious, children }: Props) {
  return (
    <Column gap="md" style={styles.empty}>
      <DogFigure cues={pose} width={168} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" centred role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="plain" centred>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.words}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg },
  words: { width: '100%', maxWidth: 300 },
});
