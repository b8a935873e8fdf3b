import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { usePlayback } from '@/hooks/usePlayback';
import { t } from '@/i18n';
import type { Sound } from '@/lib/bark/levels';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Waveform } from './Waveform';

export function Playback({ sound, outline }: { sound: Sound; outline: number[] }) {
  const { playing, share, toggle } = usePlayback(sound);
  return (
    <Row gap="stack">
      <IconButton
        filled
        icon={playing ? Square : Play}
        label={t(playing ? 'bark.stopPlaying' : 'bark.play')}
        onPress={toggle}
      />
      <Column grow>
        <Waveform bars={outline} lit={playing ? share : 1} />
      </Column>
    </Row>
  );
}
