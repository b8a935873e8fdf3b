// A phone's notification centre, for tests to look into and to tap.
export const centre = {
  granted: true,
  scheduled: [],
  channels: [],
  tapped: null,
  onTap: null,
  handler: null,
};

const permission = async () => ({ granted: centre.granted });

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = {
  CALENDAR: 'calendar',
  DAILY: 'daily',
  DATE: 'date',
  WEEKLY: 'weekly',
};
export { permission as getPermissionsAsync, permission as requestPermissionsAsync };
export const setNotificationChannelAsync = async (id) => void centre.channels.push(id);
export const scheduleNotificationAsync = async (request) => void centre.scheduled.push(request);
export const cancelAllScheduledNotificationsAsync = async () => void (centre.scheduled = []);
export const setNotificationHandler = (handler) => void (centre.handler = handler);
export const getLastNotificationResponse = () => centre.tapped;
export const clearLastNotificationResponse = () => void (centre.tapped = null);

export function addNotificationResponseReceivedListener(onTap) {
  centre.onTap = onTap;
  return { remove: () => void (centre.onTap = null) };
}
