import { create } from 'zustand';
import { loadAccount, onAccountChanged } from '@/lib/backend/account';
import { eraseAccount } from '@/lib/backend/auth';
import { endSession } from '@/lib/backend/session';
import { changeSettings } from './settings';

/** `email` is null while signed out. */
export const useSession = create<{ email: string | null }>(() => ({ email: null }));

// Premium belongs to an account, so it goes when the account does, for whatever reason.
onAccountChanged((email) => {
  useSession.setState({ email });
  return changeSettings({ entitlement: 'free', entitlementCheckedAt: 0 });
});

export async function restoreSession() {
  useSession.setState({ email: await loadAccount() });
}

/** Signs out on this phone, offline too. */
export const signOut = () => endSession();

export async function deleteAccount() {
  await eraseAccount();
  await signOut();
}
