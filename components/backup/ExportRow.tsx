import Upload from 'lucide-react-native/icons/upload';
import { useExport } from '@/hooks/useBackup';
import { t } from '@/i18n';
import { ListRow } from '../ui/ListRow';

export function ExportRow() {
  const { run, busy } = useExport();
  return (
    <ListRow
      icon={Upload}
      label={t('backup.export')}
      detail={t('backup.exportDetail')}
      busy={busy}
      onPress={run}
    />
  );
}
