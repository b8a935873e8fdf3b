import { useEffect } from 'react';
import { refreshEntitlement } from '@/stores/entitlement';
import { restoreSession, useSession } from '@/stores/session';
import { useToday } from '@/stores/today';
import { useOnShow } from './navigation';

/** Lets the first screen settle before the SDK loads. */
const SETTLE_MS = 1500;

/** Confirms a signed-in owner's entitlement at launch, on each return to the app, and each day. */
export function useAccountSync() {
  const { email } = useSession();
  const onShow = useOnShow();
  const today = useToday();

  useEffect(() => void restoreSession(), []);

  useEffect(() => {
    if (!email || !onShow) return;
    const timer = setTimeout(() => void refreshEntitlement(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [email, onShow, today]);
}
