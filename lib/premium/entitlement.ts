import { addDays } from 'date-fns/addDays';
import { PREMIUM_OFFLINE_DAYS } from '@/constants/limits';
import type { Settings } from '../settings/storage';

export interface Entitlement {
  tier: Settings['entitlement'];
  checkedAt: number;
}

/** When Premium ends unless it is confirmed again. */
export const cachedUntil = (checkedAt: number) => addDays(checkedAt, PREMIUM_OFFLINE_DAYS).getTime();

/** A check dated over a day ahead came from a wrong clock, and would otherwise outlast the week. */
export const holdsPremium = ({ entitlement, entitlementCheckedAt }: Settings, now = Date.now()) =>
  entitlement === 'premium' &&
  now < cachedUntil(entitlementCheckedAt) &&
  now > addDays(entitlementCheckedAt, -1).getTime();
