import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useImport } from '@/hooks/useBackup';
import { t } from '@/i18n';
import { DamagedBackup } from '@/lib/backup/parse';
import { FailureNotice } from '../shell/FailureNotice';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ImportSheet } from './ImportSheet';

/** The whole of importing, as a row of a `RowsPanel`. It needs no dog. */
export function ImportRow({ onImported }: { onImported?: () => void }) {
  const { preview, refusal, choose, apply, cancel } = useImport(onImported);
  return (
    <>
      <ListRow
        icon={Download}
        label={t('backup.import')}
        detail={t('backup.importDetail')}
        busy={choose.busy}
        onPress={choose.run}
      />
      {refusal !== undefined && (
        <View style={styles.refusal}>
          <FailureNotice error={refusal}>
            {refusal instanceof DamagedBackup && <Text variant="figure">{refusal.place}</Text>}
          </FailureNotice>
        </View>
      )}
      {preview && (
        <ImportSheet
          {...preview}
          busy={apply.busy}
          onImport={() => apply.run(preview.backup)}
          onCancel={cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ refusal: { paddingBottom: space.stack } });
