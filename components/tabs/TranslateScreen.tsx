import { useAllowance } from '@/hooks/useAllowance';
import { t } from '@/i18n';
import { BarkPane } from '../bark/BarkPane';
import { ScannerPane } from '../scanner/ScannerPane';
import { SectionedScreen } from '../shell/SectionedScreen';
import { Tag } from '../ui/Tag';

function ScansLeft() {
  const { unlimited, left, limit } = useAllowance('scans');
  if (unlimited) return <Tag label={t('scans.unlimited')} />;
  return (
    left !== undefined && <Tag tone={left ? 'plain' : 'amber'} label={t('scans.left', { left, limit })} />
  );
}

export function TranslateScreen() {
  return (
    <SectionedScreen
      title={t('common.tabs.translate')}
      action={<ScansLeft />}
      sections={[
        { value: 'body', label: t('scanner.section'), Pane: ScannerPane },
        { value: 'bark', label: t('bark.section'), Pane: BarkPane },
      ]}
    />
  );
}
