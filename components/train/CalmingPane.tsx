import { t } from '@/i18n';
import { TRACK_GROUPS } from '@/lib/sound/tracks';
import { usePlayer } from '@/stores/player';
import { Column } from '../ui/Layout';
import { PanelHeading, RowsPanel } from '../ui/Panel';
import { ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PlayerDock } from './PlayerDock';
import { TrackRow } from './TrackRow';

export function CalmingPane() {
  const chosen = usePlayer((player) => player.track);
  return (
    <>
      <ScrollArea>
        <Column gap="gutter">
          <Text variant="supporting">{t('train.calming.advice')}</Text>
          {TRACK_GROUPS.map(({ group, tracks }) => (
            <Column key={group} gap="sm">
              <PanelHeading label={t(`train.calming.groups.${group}`)} />
              <RowsPanel>
                {tracks.map((track) => (
                  <TrackRow key={track} track={track} />
                ))}
              </RowsPanel>
            </Column>
          ))}
        </Column>
      </ScrollArea>
      {chosen && <PlayerDock track={chosen} />}
    </>
  );
}
