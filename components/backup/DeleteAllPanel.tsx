import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAll } from '@/hooks/useDeleteAll';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';

export function DeleteAllPanel() {
  const { run, busy } = useDeleteAll();
  return (
    <Panel tone="red">
      <PanelHeading label={t('backup.erase.title')} tone="red" />
      <Text variant="supporting">{t('backup.erase.detail')}</Text>
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={t('backup.erase.action')}
        busy={busy}
        onPress={run}
      />
    </Panel>
  );
}
