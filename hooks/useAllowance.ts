import { FREE_PER_DAY } from '@/constants/limits';
import { type Allowance, usedToday } from '@/lib/usage/records';
import { openPaywall, usePremium } from './usePremium';
import { useRecords } from './useRecords';

export function useAllowance(allowance: Allowance) {
  const unlimited = usePremium();
  const limit = FREE_PER_DAY[allowance];
  const used = useRecords(['usage', allowance], () => usedToday(allowance));
  const hasRoom = async () => unlimited || (await usedToday(allowance)) < limit;

  return {
    unlimited,
    limit,
    left: used === undefined ? undefined : Math.max(0, limit - used),
    hasRoom,
    /** True to go ahead. Otherwise it has opened the Paywall. */
    async admit() {
      const admitted = await hasRoom();
      if (!admitted) openPaywall(allowance);
      return admitted;
    },
  };
}
