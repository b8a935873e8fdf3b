// A store that takes no money. Like a real one it keeps a receipt on the phone, and has the server record it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { STORAGE_NAME } from '@/constants/storage';
import { queryAsOwner } from '@/lib/backend/database';
import { type Billing, billing as real, type PlanId } from '@/lib/premium/billing';

interface Receipt {
  plan_id: PlanId;
  paid_until: string;
}

const PLANS = { monthly: { price: '€4.99', months: 1 }, yearly: { price: '€39.99', months: 12 } };
const RECEIPT_KEY = `fake-store.receipt.${STORAGE_NAME}`;
const SLOW_MS = 5000;

/** The mode is `failing` or `slow`. Anything else works at once. */
async function reachStore() {
  const mode = (await AsyncStorage.getItem('fake-store.mode')) ?? process.env.EXPO_PUBLIC_FAKE_STORE;
  if (mode === 'failing') throw new Error('The fake store is set to fail.');
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
}

async function redeemReceipt() {
  const receipt: Receipt | null = JSON.parse((await AsyncStorage.getItem(RECEIPT_KEY)) ?? 'null');
  if (receipt) await queryAsOwner((client) => client.rpc('fake_store_record', receipt));
  return real.getEntitlement();
}

export const billing: Billing = {
  async getOffers() {
    await reachStore();
    return (await real.getOffers()).map(({ planId }) => ({ planId, price: PLANS[planId].price }));
  },
  async purchase(planId) {
    await reachStore();
    const receipt: Receipt = {
      plan_id: planId,
      paid_until: addMonths(Date.now(), PLANS[planId].months).toISOString(),
    };
    await AsyncStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
    return redeemReceipt();
  },
  restore: () => reachStore().then(redeemReceipt),
  getEntitlement: () => real.getEntitlement(),
};
