import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import { useReducer } from 'react';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { changeSettings, useSettings } from '@/stores/settings';
import { DeleteAllPanel } from '../backup/DeleteAllPanel';
import { ExportRow } from '../backup/ExportRow';
import { ImportRow } from '../backup/ImportRow';
import { PremiumSettings } from '../premium/PremiumSettings';
import { Column } from '../ui/Layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ReminderSettings } from '../walks/ReminderSettings';
import { Group } from './Group';
import { UnitRow } from './UnitRow';

export function SettingsScreen() {
  const aiOn = useSettings((settings) => settings.aiOn);
  const switchAi = useAction((on: boolean) => changeSettings({ aiOn: on }));
  // An import can change the reminder time, so that field then starts afresh.
  const [imports, countImport] = useReducer((count: number) => count + 1, 0);
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <Column gap="lg">
        <PremiumSettings />
        <ReminderSettings key={imports} />
        <Group label={t('settings.units')}>
          <UnitRow setting="distanceUnit" icon={Ruler} />
          <UnitRow setting="weightUnit" icon={Weight} />
        </Group>
        <Group label={t('settings.aiAndPrivacy')}>
          <SwitchRow
            icon={Sparkles}
            tone="teal"
            label={t('settings.ai')}
            detail={t(aiOn ? 'settings.aiOn' : 'settings.aiOff')}
            on={aiOn}
            onChange={switchAi.run}
          />
          <ListRow
            icon={ShieldCheck}
            label={t('onboarding.leaves.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon={Stethoscope}
            tone="amber"
            label={t('onboarding.vet.title')}
            detail={t('onboarding.vet.message')}
          />
        </Group>
        <Group label={t('backup.title')}>
          <ExportRow />
          <ImportRow onImported={countImport} />
        </Group>
        <DeleteAllPanel />
        <Text variant="caption" centred>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}
