import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { CueSet } from '@shared/body/vocabulary';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';

/** A drawing with words beside it. */
export function Plate({ children, ...figure }: { cues: CueSet; closeUp?: boolean; children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Panel>
      <Row wrap gap="stack">
        <Column gap="xs" style={[styles.words, { flexBasis: 130 * fontScale }]}>
          {children}
        </Column>
        <DogFigure {...figure} width={Math.min(140, 0.3 * width)} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' } });
