import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { t } from '@/i18n';
import { cancelReminders, remindersAllowed, scheduleReminders, watchReminders } from '@/lib/device/reminders';
import { walkedToday } from '@/lib/walks/records';
import { toast } from '@/stores/feedback';
import { changeSettings, useSettings } from '@/stores/settings';
import { useToday } from '@/stores/today';
import { useRecords } from './useRecords';

const currentZone = () => getCalendars()[0]?.timeZone;
const reportFailure = () => toast(t('walks.reminder.failed'), 'red');

async function turnOffIfRefused() {
  if (await remindersAllowed()) return;
  await changeSettings({ reminderOn: false });
  toast(t('walks.reminder.turnedOff'), 'red');
}

/** Keeps the phone's schedule in step with the settings, today's walks, the time zone and the permission. */
export function useReminderSync() {
  const on = useSettings((settings) => settings.reminderOn);
  const time = useSettings((settings) => settings.reminderTime);
  const today = useToday();
  const walked = useRecords(['walked', today], walkedToday);
  const [zone, setZone] = useState(currentZone);

  useEffect(() => {
    if (walked === undefined) return;
    const change = on ? scheduleReminders({ time, skipDay: walked ? today : null }) : cancelReminders();
    change.catch(reportFailure);
  }, [on, time, today, walked, zone]);

  useEffect(() => {
    if (!on) return;
    turnOffIfRefused().catch(reportFailure);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setZone(currentZone());
      turnOffIfRefused().catch(reportFailure);
    });
    return () => subscription.remove();
  }, [on]);

  useEffect(
    () =>
      watchReminders({
        onOpen: () => (router.canDismiss() ? router.dismissTo : router.navigate)('/log?section=walks'),
        onDue: () => toast(t('walks.reminder.title')),
      }),
    [],
  );
}
