import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { goBack } from '@/hooks/navigation';
import { useActiveDog, useDogs } from '@/hooks/useDogs';
import { useSavedScan } from '@/hooks/useSavedScan';
import { t } from '@/i18n';
import { barkCuesSchema } from '@/lib/scans/bark';
import { bodyCuesSchema } from '@/lib/scans/body';
import { BarkReport } from '../bark/BarkReport';
import { AskAboutScan } from '../chat/AskAboutScan';
import { BodyReport } from '../scanner/BodyReport';
import { MissingScreen } from '../shell/MissingScreen';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Comparison } from './Comparison';
import { Disclaimer } from './Disclaimer';

export function SavedScanScreen() {
  const { saved, remove } = useSavedScan(useLocalSearchParams<{ id: string }>().id);
  const activeDog = useActiveDog();
  const dog = useDogs().find(({ id }) => id === saved?.scan.dogId) ?? activeDog;
  const title = t('scans.title', { name: dog.name });
  if (saved === null) return <MissingScreen />;
  if (!saved)
    return (
      <Screen title={title} onBack={goBack}>
        <Skeleton heights={[170, 190, 96]} />
      </Screen>
    );

  const { scan, earlier } = saved;
  const about = [
    t(`scans.kinds.${scan.kind}`),
    format(scan.createdAt, 'd MMMM yyyy, HH:mm'),
    scan.situation && t(`scans.situations.${scan.situation}`),
  ];
  return (
    <Screen
      title={title}
      onBack={goBack}
      action={<IconButton icon={Trash} label={t('scans.delete')} onPress={remove.run} />}
    >
      <Text variant="supporting">{about.filter(Boolean).join(' · ')}</Text>
      {scan.kind === 'bark' ? (
        <BarkReport finding={{ ...scan, cues: barkCuesSchema.parse(scan.cues) }} dog={dog} />
      ) : (
        <BodyReport finding={{ ...scan, cues: bodyCuesSchema.parse(scan.cues) }} name={dog.name} />
      )}
      <Comparison scan={scan} earlier={earlier} name={dog.name} />
      <AskAboutScan finding={scan} dogId={dog.id} />
      <Disclaimer source={scan.source} />
    </Screen>
  );
}
