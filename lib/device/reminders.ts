import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { makeQueue } from '../queue';
import { type Alarm, alarmsFor, type Reminder } from '../reminders/plan';

export interface ReminderListeners {
  onOpen(): void;
  /** For a platform that may not show the notification itself. */
  onDue(): void;
}

export const REMINDS_WHILE_CLOSED: boolean = true;

const channelId = 'walk-reminder';
const { CALENDAR, DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

// Replacing a schedule takes many calls, and two replacements must not interleave.
const inTurn = makeQueue();

const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: t('walks.reminder.heading'),
    importance: Notifications.AndroidImportance.HIGH,
  });

function triggerFor(alarm: Alarm): Notifications.SchedulableNotificationTriggerInput {
  const at = { channelId, hour: alarm.hour, minute: alarm.minute };
  if (alarm.repeat === 'daily') return { type: DAILY, ...at };
  if (alarm.repeat === 'weekly') return { type: WEEKLY, weekday: alarm.weekday + 1, ...at };
  const { date } = alarm;
  // Only iOS has a date that follows the phone into another time zone.
  return Platform.OS === 'ios'
    ? { type: CALENDAR, year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate(), ...at }
    : { type: DATE, date, channelId };
}

export const remindersAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askForReminders() {
  // Android shows its prompt only once the app has a channel.
  if (Platform.OS === 'android') await openChannel();
  const ios = { allowAlert: true, allowSound: true };
  return (await Notifications.requestPermissionsAsync({ ios })).granted;
}

export const scheduleReminders = (reminder: Reminder) =>
  inTurn(async () => {
    const content = { title: t('walks.reminder.title'), body: t('walks.reminder.body'), sound: true };
    if (Platform.OS === 'android') await openChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const alarm of alarmsFor(reminder))
      await Notifications.scheduleNotificationAsync({ content, trigger: triggerFor(alarm) });
  });

export const cancelReminders = () => inTurn(() => Notifications.cancelAllScheduledNotificationsAsync());

/** Shows reminders over the open app, and reports taps, the one that launched the app too. */
export function watchReminders({ onOpen }: ReminderListeners) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  function open() {
    Notifications.clearLastNotificationResponse();
    onOpen();
  }
  if (Notifications.getLastNotificationResponse()) open();
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
