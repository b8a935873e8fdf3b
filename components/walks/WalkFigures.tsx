import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDistanceUnit } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { distanceFigure, formatStopwatch, paceFigure } from '@/lib/walks/format';
import { paceOf } from '@/lib/walks/walk';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** Under this width, three full-size figures do not fit on a line. */
const ROOMY_WIDTH = 360;

function Figure({ label, value, unit }: { label: string; value: string; unit?: string }) {
  const { width } = useWindowDimensions();
  return (
    <Column accessible gap="none">
      <Text variant="capitals">{label}</Text>
      <Text variant="bigFigure" style={width < ROOMY_WIDTH && styles.compact}>
        {value}
        <Text variant="supporting">{unit}</Text>
      </Text>
    </Column>
  );
}

export function WalkFigures({ distanceM, movingS }: { distanceM: number; movingS: number }) {
  const unit = useDistanceUnit();
  const symbol = t(`walks.units.${unit}`);
  const pace = paceOf(movingS, distanceM);
  return (
    <Panel style={styles.panel}>
      <Row wrap spread>
        <Figure
          label={t('walks.figures.distance')}
          value={distanceFigure(distanceM, unit)}
          unit={` ${symbol}`}
        />
        <Figure label={t('walks.figures.time')} value={formatStopwatch(movingS)} />
        <Figure
          label={t('walks.figures.pace')}
          value={pace === null ? '–:––' : paceFigure(pace, unit)}
          unit={`/${symbol}`}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 14 }, compact: { fontSize: 18 } });
