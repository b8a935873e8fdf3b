import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useActiveDog } from '@/hooks/useDogs';
import { useOpenEntry } from '@/hooks/useHealth';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { HEALTH_TYPES } from '@/lib/health/entry';
import { healthOverview } from '@/lib/health/overview';
import { listHealth } from '@/lib/health/records';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { ScrollArea } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { HeadedRows } from './HeadedRows';
import { HEALTH_ICONS } from './icons';
import { IntakePanel } from './IntakePanel';
import { VaccinesPanel } from './VaccinesPanel';
import { WeightPanel } from './WeightPanel';

const LATEST_SHOWN = 5;

export function HealthPane() {
  const dog = useActiveDog();
  const overview = useRecords(['health-overview', dog.id], () => healthOverview(dog.id));
  const latest = useRecords(['health-latest', dog.id], () => listHealth(dog.id, null));
  const { open, add, edit } = useOpenEntry(dog.id);

  return (
    <>
      <ScrollArea>
        <PillRow aria-label={t('health.quickAdd')} style={styles.chips}>
          {HEALTH_TYPES.map((type) => (
            <Pill
              key={type}
              icon={HEALTH_ICONS[type]}
              label={t(`health.types.${type}`)}
              onPress={() => add(type)}
            />
          ))}
        </PillRow>
        {overview && latest ? (
          <>
            <IntakePanel type="water" fortnight={overview.water} onAdd={add} />
            <VaccinesPanel vaccines={overview.vaccines} onAdd={(name) => add('vaccine', name)} />
            <IntakePanel type="meal" fortnight={overview.meals} onAdd={add} />
            <WeightPanel weights={overview.weights} onAdd={add} />
            {latest.length > 0 && (
              <HeadedRows label={t('health.history.latest')}>
                {latest.slice(0, LATEST_SHOWN).map((entry) => (
                  <EntryRow key={entry.id} entry={entry} onEdit={edit} />
                ))}
                <ListRow label={t('health.history.all')} onPress={() => router.navigate('/health-history')} />
              </HeadedRows>
            )}
          </>
        ) : (
          <Skeleton heights={[236, 168, 236]} />
        )}
      </ScrollArea>
      {open && <EntrySheet key={open.id} {...open} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: -space.xs } });
