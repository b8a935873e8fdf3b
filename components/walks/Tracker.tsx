import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useRecords } from '@/hooks/useRecords';
import { useWalkControls } from '@/hooks/useWalkControls';
import { useDogOf, useWalkClock } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { listMarkers } from '@/lib/walks/records';
import { signalOf } from '@/lib/walks/signal';
import { movingSeconds } from '@/lib/walks/walk';
import type { LiveWalk } from '@/stores/walk';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { LocationRefusal } from './LocationRefusal';
import { WalkMap } from './map/WalkMap';
import { MarkerSheet } from './MarkerSheet';
import { MoodSheet } from './MoodSheet';
import { SignalTag, TrackingNotice } from './TrackingStatus';
import { WalkFigures } from './WalkFigures';

/** The live map, with its figures and buttons. */
export function Tracker({ live }: { live: LiveWalk }) {
  const { walk, interrupted } = live;
  const dog = useDogOf(walk);
  const now = useWalkClock(walk);
  const markers = useRecords(['markers', walk.id], () => listMarkers(walk.id));
  const controls = useWalkControls(live);
  const active = walk.status === 'active';
  const signal = active ? signalOf(live.reception, now) : 'paused';

  const footer = (
    <Row wrap align="stretch">
      <Button
        variant={active ? 'secondary' : 'primary'}
        icon={active ? Pause : Play}
        label={t(active ? 'walks.live.pause' : 'walks.live.resume')}
        onPress={active ? controls.pause.run : controls.resume.run}
        style={styles.button}
      />
      {!interrupted && (
        <Button
          variant={active ? 'primary' : 'secondary'}
          icon={MapPin}
          label={t('walks.marker.drop')}
          disabled={!active}
          onPress={controls.dropMarker.run}
          style={styles.button}
        />
      )}
      <Button
        variant={interrupted ? 'secondary' : 'dangerOutline'}
        icon={interrupted ? Flag : Square}
        label={t(interrupted ? 'walks.live.finish' : 'walks.live.stop')}
        onPress={controls.stop.run}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen title={t('walks.named', { name: dog.name })} onBack={goBack} footer={footer}>
      <LocationRefusal action={controls.resume} />
      <TrackingNotice live={live} signal={signal} />
      <WalkMap route={live.route} markers={markers} live={live} badge={<SignalTag signal={signal} />} />
      <WalkFigures distanceM={live.distanceM} movingS={movingSeconds(walk, now)} />
      {controls.newMarker && <MarkerSheet marker={controls.newMarker} onClose={controls.closeMarker} />}
      {controls.choosingMood && (
        <MoodSheet
          dog={dog}
          busy={controls.finish.busy}
          onSave={controls.finish.run}
          onClose={controls.undoStop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexDirection: 'column', gap: 2, paddingVertical: space.stack },
});
