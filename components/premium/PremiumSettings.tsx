import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import UserRound from 'lucide-react-native/icons/user-round';
import { FREE_PER_DAY } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { openPaywall, usePremium } from '@/hooks/usePremium';
import { t } from '@/i18n';
import { openStoreSubscriptions } from '@/lib/device/subscriptions';
import { cachedUntil } from '@/lib/premium/entitlement';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { AccountSettings } from '../account/AccountSettings';
import { Group } from '../settings/Group';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

const TONES = { premium: 'green', unconfirmed: 'amber', free: 'plain' } as const;

export function PremiumSettings() {
  const premium = usePremium();
  const { entitlement, entitlementCheckedAt } = useSettings();
  const { email } = useSession();
  const manage = useAction(openStoreSubscriptions);
  const status = premium ? 'premium' : entitlement === 'premium' ? 'unconfirmed' : 'free';

  return (
    <Column gap="lg">
      <Group label={t('premium.subscription')}>
        <ListRow
          icon={Crown}
          tone={TONES[status]}
          label={t(`premium.status.${status}.title`)}
          detail={t(`premium.status.${status}.message`, {
            ...FREE_PER_DAY,
            date: format(cachedUntil(entitlementCheckedAt), 'd MMMM'),
          })}
        />
        {!premium && (
          <ListRow icon={CircleArrowUp} label={t('premium.upgrade')} onPress={() => openPaywall()} />
        )}
        <ListRow icon={ExternalLink} role="link" label={t('premium.manage')} onPress={manage.run} />
        {!email && (
          <ListRow
            icon={UserRound}
            label={t('account.methods.password.title')}
            detail={t('account.onlyForPremium')}
            onPress={() => router.navigate('/sign-in')}
          />
        )}
      </Group>
      {email && <AccountSettings email={email} />}
    </Column>
  );
}
