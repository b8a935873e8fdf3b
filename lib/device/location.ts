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
        t: Math.round(timestamp),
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

/** Call while the app is in front: only then does "while using" carry on behind the lock screen. */
export async function startTracking(): Promise<Reach> {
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
    return 'background';
  } catch {
    watch ??= await Location.watchPositionAsync(UPDATES, (location) => deliver([location]));
    return 'foreground';
  }
}

/** A build with no background tasks rejects the question. */
export const isTrackingInBackground = () => Location.hasStartedLocationUpdatesAsync(TASK).catch(() => false);

export async function stopTracking() {
  watch?.remove();
  watch = undefined;
  if (await isTrackingInBackground()) await Location.stopLocationUpdatesAsync(TASK);
}
