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

const DRIFT_MS = 60_000;

/** `lead` is how far the wall clock is ahead of one that nobody can set. */
const readClock = () => ({ zone: getCalendars()[0]?.timeZone, lead: Date.now() - performance.now() });
const reportFailure = () => toast(t('walks.reminder.failed'), 'red');

async function turnOffIfRefused() {
  if (await remindersAllowed()) return;
  await changeSettings({ reminderOn: false });
  toast(t('walks.reminder.turnedOff'), 'red');
}

function onReturn(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/**
 * Rises whenever the owner comes back to another time zone, or to a clock that was set back.
 * Rescheduling on every return would cancel a reminder that Android is about to deliver late.
 */
function useClockChanges() {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    let last = readClock();
    return onReturn(() => {
      const clock = readClock();
      if (clock.zone !== last.zone || clock.lead < last.lead - DRIFT_MS) setChanges((count) => count + 1);
      last = clock;
    });
  }, []);
  return changes;
}

/** Keeps the phone's schedule in step with the settings, today's walks, the clock and the permission. */
export function useReminderSync() {
  const on = useSettings((settings) => settings.reminderOn);
  const time = useSettings((settings) => settings.reminderTime);
  const today = useToday();
  const clockChanges = useClockChanges();
  const walked = useRecords(['walked', today, clockChanges], walkedToday);

  useEffect(() => {
    if (walked === undefined) return;
    const change = on ? scheduleReminders({ time, skipDay: walked ? today : null }) : cancelReminders();
    change.catch(reportFailure);
  }, [on, time, today, walked, clockChanges]);

  useEffect(() => {
    if (!on) return;
    const check = () => void turnOffIfRefused().catch(reportFailure);
    check();
    return onReturn(check);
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
