import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { t } from '@/i18n';
import { XP } from '@/lib/progress/xp';
import { saveScan } from '@/lib/scans/records';
import type { Finding } from '@/lib/scans/scan';
import { toast } from '@/stores/feedback';
import { confirmDiscard, useLeaveGuard } from './navigation';
import { useAction } from './useAction';
import { useAllowance } from './useAllowance';

/** Saves the finding on screen and closes it. Leaving without saving asks first. */
export function useSaveScan(dogId: string, finding: Finding | null, alreadySpent: boolean) {
  const [identity] = useState(() => ({ id: randomUUID(), dogId, createdAt: Date.now() }));
  const allowance = useAllowance('scans');
  const leave = useLeaveGuard(finding !== null, () =>
    confirmDiscard(t('scans.discardTitle'), t('scans.discardMessage')),
  );

  return useAction(async () => {
    if (!finding || !(alreadySpent || (await allowance.admit()))) return;
    if (!(await saveScan({ ...finding, ...identity }, { alreadySpent }))) return;
    toast(t('scans.saved', { xp: XP.scan }));
    leave();
  });
}
