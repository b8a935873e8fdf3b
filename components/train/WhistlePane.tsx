import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useWhistle } from '@/hooks/useWhistle';
import { t } from '@/i18n';
import { WHISTLE_HZ, WHISTLE_MODES, WHISTLE_PRESETS } from '@/lib/sound/whistle';
import { useWhistleSettings } from '@/stores/training';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Panel, PanelHeading } from '../ui/Panel';
import { PillChoice } from '../ui/Pill';
import { ScrollArea } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { Readout } from './Readout';
import { WhistleButton } from './WhistleButton';

const VOLUME = { min: 5, max: 100, step: 5 };
const change = useWhistleSettings.setState;

export function WhistlePane() {
  const { hz, mode, volume } = useWhistleSettings();
  const whistle = useWhistle();
  const percent = t('train.whistle.percent', { volume });
  return (
    <>
      <ScrollArea>
        <Panel>
          <Readout value={hz} unit={t('train.whistle.unit')} tone={whistle.playable ? undefined : 'amber'} />
          <Slider
            label={t('train.whistle.frequency')}
            range={WHISTLE_HZ}
            value={hz}
            valueText={t('train.whistle.kilohertz', { khz: hz / 1000 })}
            onChange={(next) => change({ hz: next })}
            less={{ icon: Minus, label: t('train.whistle.lower') }}
            more={{ icon: Plus, label: t('train.whistle.higher') }}
          />
          {!whistle.playable && (
            <Notice
              tone="amber"
              icon={VolumeX}
              title={t('train.whistle.tooHigh')}
              message={t('train.whistle.limit', { hz: whistle.limitHz })}
            />
          )}
          <Column style={styles.presets}>
            <PillChoice
              label={t('train.whistle.presets')}
              choices={WHISTLE_PRESETS.map((value) => ({
                value,
                label: t('train.whistle.kilohertz', { khz: value / 1000 }),
              }))}
              value={hz}
              onChange={(next) => change({ hz: next })}
            />
          </Column>
        </Panel>
        <Segmented
          label={t('train.whistle.mode')}
          choices={WHISTLE_MODES.map((value) => ({ value, label: t(`train.whistle.modes.${value}`) }))}
          value={mode}
          onChange={(next) => change({ mode: next })}
        />
        <Panel>
          <PanelHeading label={t('train.whistle.volume')}>
            <Text variant="figure">{percent}</Text>
          </PanelHeading>
          <Slider
            label={t('train.whistle.volume')}
            range={VOLUME}
            value={volume}
            valueText={percent}
            onChange={(next) => change({ volume: next })}
            less={{ icon: Volume1, label: t('train.whistle.quieter') }}
            more={{ icon: Volume2, label: t('train.whistle.louder') }}
          />
          <Text variant="supporting">{t('train.whistle.unheard')}</Text>
        </Panel>
      </ScrollArea>
      <WhistleButton {...whistle} />
    </>
  );
}

// The margin keeps the three presets on one line on the narrowest phones.
const styles = StyleSheet.create({ presets: { alignItems: 'center', marginHorizontal: -space.xs } });
