import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { dayOf } from '@/lib/days';

/** The local calendar day, as yyyy-MM-dd. */
export const useToday = create<string>(() => dayOf(Date.now()));

/** Turns the day at midnight, and on coming back to the app. Returns the way to stop. */
export function followToday() {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  const update = () => {
    clearTimeout(midnight);
    useToday.setState(dayOf(Date.now()), true);
    midnight = setTimeout(update, startOfTomorrow().getTime() - Date.now());
  };
  update();
  const subscription = AppState.addEventListener('change', update);
  return () => {
    clearTimeout(midnight);
    subscription.remove();
  };
}
