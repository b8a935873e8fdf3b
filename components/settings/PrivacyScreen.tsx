import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Upload from 'lucide-react-native/icons/upload';
import UserRound from 'lucide-react-native/icons/user-round';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelHeading } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Group } from './Group';

const FOR_AI = [
  { topic: 'body', icon: ScanEye, tone: 'teal' },
  { topic: 'bark', icon: AudioLines, tone: 'teal' },
  { topic: 'insight', icon: ChartColumn, tone: 'teal' },
  { topic: 'chat', icon: MessageCircle, tone: 'teal' },
  { topic: 'route', icon: Send, tone: 'amber' },
] as const;

const OTHERWISE = [
  { topic: 'account', icon: UserRound, tone: 'plain' },
  { topic: 'maps', icon: MapPin, tone: 'plain' },
  { topic: 'backups', icon: Cloud, tone: 'plain' },
  { topic: 'exports', icon: Upload, tone: 'plain' },
] as const;

const toRow = ({ topic, ...look }: (typeof FOR_AI | typeof OTHERWISE)[number]) => (
  <ListRow
    key={topic}
    label={t(`settings.privacy.${topic}.title`)}
    detail={t(`settings.privacy.${topic}.message`)}
    {...look}
  />
);

export function PrivacyScreen() {
  const aiOn = useSettings((settings) => settings.aiOn);
  return (
    <Screen title={t('settings.privacy.title')} onBack={goBack}>
      <Column gap="lg">
        <Panel tone="green">
          <PanelHeading label={t('settings.privacy.stays.title')} icon={Smartphone} tone="green" />
          <Text>{t('settings.privacy.stays.message')}</Text>
        </Panel>
        <Group label={t(aiOn ? 'settings.privacy.sentForAi' : 'settings.privacy.notSent')}>
          {FOR_AI.map(toRow)}
        </Group>
        <Group label={t('settings.privacy.otherwise')}>{OTHERWISE.map(toRow)}</Group>
      </Column>
    </Screen>
  );
}
