import Hand from 'lucide-react-native/icons/hand';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { t } from '@/i18n';
import type { DiaryRow } from '@/lib/diary/records';
import { SourceTag } from '../scans/SourceTag';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

/** What a scan's mood is never shown without: its safety flags, and that it was only a sample. */
export function ScanMarks({ scan: { flags, source } }: { scan: NonNullable<DiaryRow['scan']> }) {
  if (!flags?.seeVet && !flags?.giveSpace && source !== 'demo') return null;
  return (
    <Row wrap>
      {flags?.seeVet && (
        <Tag tone="red" icon={Stethoscope} label={t(`scanner.seeVet.${flags.seeVet.when}`)} />
      )}
      {flags?.giveSpace && <Tag tone="amber" icon={Hand} label={t('scanner.giveSpace.title')} />}
      {source === 'demo' && <SourceTag source={source} />}
    </Row>
  );
}
