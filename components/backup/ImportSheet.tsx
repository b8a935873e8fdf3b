import { format } from 'date-fns/format';
import { t } from '@/i18n';
import type { Preview } from '@/lib/backup/preview';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props extends Preview {
  busy: boolean;
  onImport(): unknown;
  onCancel(): void;
}

export function ImportSheet({ backup, tallies, busy, onImport, onCancel }: Props) {
  const names = backup.records.dogs.map(({ name }) => name).join(', ');
  return (
    <Sheet
      title={t('backup.preview.title')}
      onClose={() => busy || onCancel()}
      footer={<Button label={t('backup.preview.confirm')} busy={busy} onPress={onImport} />}
    >
      <Panel>
        <Column gap="none">
          <Text variant="heading" numberOfLines={3}>
            {names || t('backup.preview.noDogs')}
          </Text>
          <Text variant="supporting">
            {t('backup.preview.exported', {
              when: format(new Date(backup.exportedAt), 'd MMMM yyyy, HH:mm'),
            })}
          </Text>
        </Column>
        <Column gap="sm">
          {tallies.map(({ table, total, fresh }) => (
            <Row key={table} accessible wrap spread>
              <Text>{t(`backup.preview.tables.${table}`)}</Text>
              <Text variant="figure" tone={fresh ? 'green' : undefined}>
                {t(fresh === total ? 'backup.preview.allNew' : 'backup.preview.someNew', { fresh, total })}
              </Text>
            </Row>
          ))}
        </Column>
      </Panel>
      <Text variant="supporting">{t('backup.preview.rule')}</Text>
    </Sheet>
  );
}
