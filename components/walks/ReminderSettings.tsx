import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { askForReminders, REMINDS_WHILE_CLOSED } from '@/lib/device/reminders';
import { toast } from '@/stores/feedback';
import { changeSettings, useSettings } from '@/stores/settings';
import { SettingsButton } from '../shell/SettingsButton';
import { DateTimeField } from '../ui/DateTimeField';
import { Column } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PanelHeading, RowsPanel } from '../ui/Panel';

function ReminderTime() {
  const time = useSettings((settings) => settings.reminderTime);
  const [draft, setDraft] = useState<string | null>(time);

  // Every turn of the wheel is saved: the last one must not be dropped as a double tap.
  function change(reminderTime: string | null) {
    setDraft(reminderTime);
    if (!reminderTime) return;
    changeSettings({ reminderTime }).catch(() => {
      setDraft(time);
      toast(t('walks.reminder.failed'), 'red');
    });
  }

  return (
    <View style={styles.time}>
      <DateTimeField
        mode="time"
        label={t('walks.reminder.time')}
        hint={REMINDS_WHILE_CLOSED ? undefined : t('walks.reminder.openOnly')}
        error={draft ? undefined : t('walks.reminder.timeMissing', { time })}
        value={draft}
        onChange={change}
      />
    </View>
  );
}

export function ReminderSettings() {
  const on = useSettings((settings) => settings.reminderOn);
  const [refused, setRefused] = useState(false);
  const turn = useAction(async (wanted: boolean) => {
    const reminderOn = wanted && (await askForReminders());
    setRefused(wanted && !reminderOn);
    await changeSettings({ reminderOn });
  });

  return (
    <Column gap="sm">
      <PanelHeading label={t('walks.reminder.heading')} />
      <RowsPanel>
        <SwitchRow
          icon={Bell}
          label={t('walks.reminder.toggle')}
          detail={t('walks.reminder.detail')}
          on={on}
          onChange={turn.run}
        />
        <ReminderTime />
      </RowsPanel>
      {refused && (
        <Notice
          tone="amber"
          icon={BellOff}
          title={t('walks.reminder.refusedTitle')}
          message={t('walks.reminder.refused')}
        >
          <SettingsButton askAgain={() => turn.run(true)} />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ time: { paddingVertical: space.stack } });
