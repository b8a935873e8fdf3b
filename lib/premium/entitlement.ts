import { addDays } from 'date-fns/addDays';
import { PREMIUM_OFFLINE_DAYS } from '@/constants/limits';
import type { Settings } from '../settings/storage';

export const holdsPremium = ({ entitlement, entitlementCheckedAt }: Settings, now = Date.now()) =>
  entitlement === 'premium' && now < addDays(entitlementCheckedAt, PREMIUM_OFFLINE_DAYS).getTime();
