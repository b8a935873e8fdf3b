import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '@/constants/theme';
import { t } from '@/i18n';
import { Failure } from '../failure';
import type { Fix } from '../walks/odometer';

export type FixHandler = (fixes: Fix[]) => Promise<void>;
export type Reach = 'background' | 'foreground';

const TASK = 'walk-tracking';
const UPDATES = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

let handler: FixHandler | undefined;
let watch: Location.LocationSubscription | undefined;

const deliver = async (locations: Location.LocationObject[]) =>
  handler?.(
    locations
      // iOS marks a position that it does not know with a negative accuracy.
      .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
      .map(({ coords, timestamp }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        // One fix dated in the future would make all that follow look out of order.
        t: Math.min(Math.round(timestamp), Date.now()),
      })),
  );

/** Call once as the bundle loads, outside any component. */
export function receiveFixes(onFixes: FixHandler) {
  handler = onFixes;
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    deliver(data?.locations ?? []),
  );
}

/** Asks for "while using" only. */
export async function requireLocation() {
  if (!(await Location.hasServicesEnabledAsync())) throw new Failure('location_off');
  if (!(await Location.requestForegroundPermissionsAsync()).granted) throw new Failure('location_refused');
}

async function startTask() {
  // Expo Go has no background location, and may only warn about it.
  if (isRunningInExpoGo()) return false;
  try {
    await Location.startLocationUpdatesAsync(TASK, {
      ...UPDATES,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('walks.service.title'),
        notificationBody: t('walks.service.body'),
        notificationColor: colors.violetFill,
      },
    });
    return true;
  } catch {
    return false;
  }
}

/** Call while the app is in front: only then does "while using" carry on behind the lock screen. */
export async function startTracking(): Promise<Reach> {
  if (await startTask()) return 'background';
  watch ??= await Location.watchPositionAsync(UPDATES, (location) => deliver([location]));
  return 'foreground';
}

/** A build with no background tasks rejects the question. */
export const isTrackingInBackground = () => Location.hasStartedLocationUpdatesAsync(TASK).catch(() => false);

export async function stopTracking() {
  watch?.remove();
  watch = undefined;
  if (await isTrackingInBackground()) await Location.stopLocationUpdatesAsync(TASK);
}
