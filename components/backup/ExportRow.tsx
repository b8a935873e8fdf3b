import Upload from 'lucide-react-native/icons/upload';
import { useExport } from '@/hooks/useBackup';
import { t } from '@/i18n';
import { BusyRow } from './BusyRow';

export function ExportRow() {
  const { run, busy } = useExport();
  return (
    <BusyRow
      icon={Upload}
      label={t('backup.export')}
      detail={t('backup.exportDetail')}
      busy={busy}
      onPress={run}
    />
  );
}
