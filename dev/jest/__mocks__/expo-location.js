// A phone that allows location. A test moves it with `gps.report`.
import { tasks } from 'expo-task-manager';

export const gps = {
  /** The background task and the foreground watcher, where they are running. */
  task: null,
  watcher: null,
  async report(fixes) {
    const locations = fixes.map(({ lat, lng, accuracyM, t }) => ({
      coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
      timestamp: t,
    }));
    if (gps.task) await tasks.get(gps.task)({ data: { locations }, error: null });
    for (const location of locations) await gps.watcher?.(location);
  },
};

export const { Accuracy, ActivityType } = jest.requireActual('expo-location');
export const hasServicesEnabledAsync = jest.fn(async () => true);
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const startLocationUpdatesAsync = jest.fn(async (task) => void (gps.task = task));
export const stopLocationUpdatesAsync = async () => void (gps.task = null);
export const hasStartedLocationUpdatesAsync = async (task) => gps.task === task;

export async function watchPositionAsync(_options, watcher) {
  gps.watcher = watcher;
  return { remove: () => void (gps.watcher = null) };
}
