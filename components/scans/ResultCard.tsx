import { StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '@/i18n';
import { type Finding, isClear } from '@/lib/scans/scan';
import type { CueSet } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';
import { useAnnounce } from '../ui/announce';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { SourceTag } from './SourceTag';

interface Props {
  finding: Finding;
  /** One line under a clear result. */
  summary: string;
  pose: CueSet;
  anatomy: Anatomy;
}

export function ResultCard({ finding, summary, pose, anatomy }: Props) {
  const { width } = useWindowDimensions();
  const clear = isClear(finding);
  const mood = t(`common.moods.${finding.result}`);
  const verdict = clear ? mood : t('scans.unclear');
  const oneWord = !verdict.includes(' ');
  const confidence = t('scans.confidence', { percent: Math.round(finding.confidence * 100) });
  useAnnounce(`${verdict}, ${confidence}`);

  return (
    <Panel tone="teal" role="status" style={styles.card}>
      <Row wrap spread>
        <SourceTag source={finding.source} />
        <Text variant="figure" tone="teal">
          {confidence}
        </Text>
      </Row>
      <Row wrap spread gap="none">
        <Column gap="none" style={oneWord ? styles.word : styles.sentence}>
          <Text
            variant={oneWord ? 'hero' : 'title'}
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={1.4}
          >
            {verdict}
          </Text>
          <Text variant="supporting">{clear ? summary : t('scans.leans', { mood })}</Text>
        </Column>
        <DogFigure cues={pose} anatomy={anatomy} width={Math.min(160, width - 212)} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 14 },
  word: { flexShrink: 1 },
  sentence: { flex: 1, minWidth: 128 },
});
