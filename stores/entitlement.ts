import { Failure } from '@/lib/failure';
import { billing, type PlanId } from '@/lib/premium/billing';
import type { Entitlement } from '@/lib/premium/entitlement';
import { useSession } from './session';
import { changeSettings, useSettings } from './settings';

/** Whatever a store throws, in words for the owner. */
export const asStoreFailure = (error: unknown) =>
  error instanceof Failure ? error : new Failure('store_failed', error);

/** Caches an answer, unless the account changed while it was on its way. True if it gave Premium. */
async function adopt(answer: Promise<Entitlement>, outdated = () => false): Promise<boolean> {
  const { email } = useSession.getState();
  const { tier, checkedAt } = await answer;
  if (useSession.getState().email !== email || outdated()) return false;
  await changeSettings({ entitlement: tier, entitlementCheckedAt: checkedAt });
  return tier === 'premium';
}

/** A quiet check. If it fails, or a purchase overtakes it, the cached entitlement stands. */
export async function refreshEntitlement() {
  if (!useSession.getState().email) return;
  const lastCheck = () => useSettings.getState().entitlementCheckedAt;
  const before = lastCheck();
  await adopt(billing.getEntitlement(), () => lastCheck() !== before).catch(() => {});
}

export async function subscribe(planId: PlanId) {
  // The account may already pay through another phone's store.
  if (useSession.getState().email && (await adopt(billing.getEntitlement()))) return;
  if (!(await adopt(billing.purchase(planId)))) throw new Failure('purchase_unconfirmed');
}

export async function restorePurchase() {
  if (await adopt(billing.restore())) return;
  throw new Failure(useSession.getState().email ? 'nothing_to_restore' : 'signed_out');
}
