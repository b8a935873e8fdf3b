import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { goBack } from '@/hooks/navigation';
import { useDelete } from '@/hooks/useDelete';
import { t } from '@/i18n';
import { clockTime } from '@/lib/days';
import { formatDuration } from '@/lib/walks/format';
import { deleteWalk } from '@/lib/walks/records';
import type { Marker } from '@/lib/walks/walk';
import { toast } from '@/stores/feedback';
import { MoodTag } from '../scans/MoodTag';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PanelHeading, RowsPanel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { markerName } from './map/scene';
import { WalkMap } from './map/WalkMap';
import { MarkerSheet } from './MarkerSheet';
import { SavedWalk, type SavedWalkProps } from './SavedWalk';
import { WalkFigures } from './WalkFigures';

function Detail({ walk, route, markers, dog }: SavedWalkProps) {
  const [edited, setEdited] = useState<Marker | null>(null);
  const remove = useDelete(
    { title: t('walks.detail.deleteTitle'), message: t('walks.detail.deleteMessage') },
    async () => {
      await deleteWalk(walk.id);
      toast(t('walks.detail.deleted'));
      goBack();
    },
  );

  const pausedS = walk.durationS - walk.movingS;
  const about = [
    format(walk.startedAt, 'd MMMM yyyy'),
    `${clockTime(walk.startedAt)}–${clockTime(walk.endedAt)}`,
    pausedS > 0 && t('walks.detail.paused', { time: formatDuration(pausedS) }),
  ];
  return (
    <Screen
      title={t('walks.named', { name: dog.name })}
      onBack={goBack}
      action={<IconButton icon={Trash} label={t('walks.detail.delete')} onPress={remove.run} />}
    >
      <Text variant="supporting">{about.filter(Boolean).join(' · ')}</Text>
      <WalkMap route={route} markers={markers} />
      <WalkFigures distanceM={walk.distanceM} movingS={walk.movingS} />
      {walk.mood && (
        <RowsPanel>
          <ListRow label={t('walks.detail.mood')}>
            <MoodTag mood={walk.mood} />
          </ListRow>
        </RowsPanel>
      )}
      {markers.length > 0 && (
        <>
          <PanelHeading label={t('walks.marker.heading')} />
          <RowsPanel>
            {markers.map((marker, index) => (
              <ListRow
                key={marker.id}
                label={`${index + 1}. ${markerName(marker)}`}
                onPress={() => setEdited(marker)}
              >
                <Text variant="figure">{clockTime(marker.createdAt)}</Text>
                <Icon icon={Pencil} size={18} />
              </ListRow>
            ))}
          </RowsPanel>
        </>
      )}
      {edited && <MarkerSheet saved marker={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

export const WalkScreen = () => <SavedWalk as={Detail} />;
