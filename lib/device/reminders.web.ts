import { t } from '@/i18n';
import { cameDue, type Reminder } from '../reminders/plan';
import type { ReminderListeners } from './reminders';

export const REMINDS_WHILE_CLOSED = false;

let listeners: ReminderListeners | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

export const remindersAllowed = async () =>
  (await navigator.permissions.query({ name: 'notifications' })).state === 'granted';

export const askForReminders = async () =>
  'Notification' in window && (await Notification.requestPermission()) === 'granted';

function remind() {
  listeners?.onDue();
  const shown = new Notification(t('walks.reminder.title'), { body: t('walks.reminder.body') });
  shown.onclick = () => {
    window.focus();
    shown.close();
    listeners?.onOpen();
  };
}

/** A page cannot leave an alarm behind. It watches the clock, which also follows any change to it. */
export async function scheduleReminders(reminder: Reminder) {
  clearInterval(timer);
  let now = Date.now();
  timer = setInterval(() => {
    const before = now;
    now = Date.now();
    if (cameDue(reminder, before, now)) remind();
  }, 1000);
}

export const cancelReminders = async () => clearInterval(timer);

export function watchReminders(next: ReminderListeners) {
  listeners = next;
  return () => void (listeners = undefined);
}
