import { t } from '@/i18n';
import { isClear, type Scan, type ScanResult } from '@/lib/scans/scan';
import { Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';
import { MoodTag } from './MoodTag';

interface Props {
  scan: Scan;
  earlier: { result: ScanResult }[];
  name: string;
}

export function Comparison({ scan, earlier, name }: Props) {
  const countOf = (result: ScanResult) => earlier.filter((other) => other.result === result).length;
  const results = [...new Set(earlier.map(({ result }) => result))].sort((a, b) => countOf(b) - countOf(a));
  const same = countOf(scan.result);
  const verdict = !isClear(scan) ? 'unclear' : earlier.length === 0 ? 'first' : same > 0 ? 'same' : 'change';
  return (
    <Panel>
      <PanelHeading label={t('scans.compared.title')} />
      <Text>{t(`scans.compared.${verdict}`, { name, same, count: earlier.length })}</Text>
      {results.length > 0 && (
        <Row wrap>
          {results.map((result) => (
            <MoodTag key={result} mood={result} count={countOf(result)} />
          ))}
        </Row>
      )}
    </Panel>
  );
}
