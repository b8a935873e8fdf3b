import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { t } from '@/i18n';
import { billing, type PlanId } from '@/lib/premium/billing';
import { asStoreFailure, refreshEntitlement, restorePurchase, subscribe } from '@/stores/entitlement';
import { toast } from '@/stores/feedback';
import { useSession } from '@/stores/session';
import { goBack } from './navigation';
import { useAttempt } from './useAttempt';

type Order = 'subscribe' | 'restore';

export function usePaywall() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [planId, choose] = useState<PlanId>('monthly');
  const [order, setOrder] = useState<Order>();
  const afterSignIn = useRef<Order>(null);

  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    throwOnError: false,
    gcTime: 0,
  });
  const offer = offers.data?.find((candidate) => candidate.planId === planId);

  const attempt = useAttempt(async (next: Order) => {
    setOrder(next);
    // Nobody is asked to make an account for a plan that is not on sale.
    if (!useSession.getState().email && (next === 'restore' || offer?.price)) {
      afterSignIn.current = next;
      return router.navigate('/sign-in');
    }
    await (next === 'restore' ? restorePurchase() : subscribe(planId));
    toast(t('premium.active'));
    if (navigation.isFocused()) goBack();
  });

  const resume = useEffectEvent(() => {
    const waiting = afterSignIn.current;
    afterSignIn.current = null;
    void (waiting && useSession.getState().email ? attempt.run(waiting) : refreshEntitlement());
  });
  useEffect(() => {
    if (focused) resume();
  }, [focused]);

  return {
    offers: offers.data,
    offersFailure: offers.error && asStoreFailure(offers.error),
    reloadOffers: () => offers.refetch(),
    offer,
    choose,
    place: attempt.run,
    underWay: attempt.busy ? order : undefined,
    failure: attempt.error ? asStoreFailure(attempt.error) : null,
  };
}
