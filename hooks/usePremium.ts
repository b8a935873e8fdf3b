import { router } from 'expo-router';
import { holdsPremium } from '@/lib/premium/entitlement';
import type { Allowance } from '@/lib/usage/records';
import { useSettings } from '@/stores/settings';
import { useToday } from '@/stores/today';

export const openPaywall = (reason?: Allowance | 'tracks') =>
  router.push({ pathname: '/paywall', params: { reason } });

export function usePremium(): boolean {
  // A cached entitlement runs out with time alone, so look again each day.
  useToday();
  return useSettings((settings) => holdsPremium(settings));
}
