import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { FREE_PER_DAY } from '@/constants/limits';
import { goBack } from '@/hooks/navigation';
import { usePaywall } from '@/hooks/usePaywall';
import { usePremium } from '@/hooks/usePremium';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';
import { Intro } from '../ui/Intro';
import { FailureNotice } from '../shell/FailureNotice';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Benefits, BENEFITS } from './Benefits';
import { Plans } from './Plans';

/** Why the owner is here. One whose Premium only wants a connection is told that instead. */
function Reason() {
  const { reason } = useLocalSearchParams();
  const unconfirmed = useSettings((settings) => settings.entitlement === 'premium');
  const limit = BENEFITS.find((benefit) => benefit.limit === reason)?.limit ?? 'none';
  const words = unconfirmed ? 'premium.status.unconfirmed' : (`premium.reasons.${limit}` as const);
  return (
    <Intro
      tone="amber"
      mood="happy"
      title={t(`${words}.title`, FREE_PER_DAY)}
      message={t(`${words}.message`)}
    />
  );
}

function Subscribed() {
  return (
    <Screen
      title={t('premium.title')}
      onBack={goBack}
      footer={<Button label={t('premium.carryOn')} onPress={goBack} />}
    >
      <Intro
        tone="green"
        mood="happy"
        title={t('premium.owned.title')}
        message={t('premium.owned.message')}
      />
      <Benefits />
    </Screen>
  );
}

export function PaywallScreen() {
  const { offers, offersFailure, reloadOffers, offer, choose, place, underWay, failure } = usePaywall();
  if (usePremium() && !underWay) return <Subscribed />;

  const order = (name: 'subscribe' | 'restore') => ({
    label: t(`premium.${name}`),
    busy: underWay === name,
    onPress: () => place(name),
  });

  return (
    <Screen
      title={t('premium.title')}
      onBack={goBack}
      action={<Button variant="quiet" {...order('restore')} />}
      footer={
        <>
          {failure && <FailureNotice error={failure} />}
          <Button disabled={!offer} {...order('subscribe')} />
          {offer && (
            <Text variant="caption" tone="plain" centred>
              {offer.price
                ? t(`premium.plans.${offer.planId}.terms`, { price: offer.price })
                : t('premium.notOnSale')}
            </Text>
          )}
        </>
      }
    >
      <Reason />
      <Benefits />
      {offers ? (
        <Plans offers={offers} chosen={offer?.planId} disabled={Boolean(underWay)} onChoose={choose} />
      ) : offersFailure ? (
        <FailureNotice error={offersFailure}>
          <Button variant="secondary" label={t('common.retry')} onPress={reloadOffers} />
        </FailureNotice>
      ) : (
        <Skeleton heights={[113]} />
      )}
      <Text variant="caption" centred>
        {t('premium.renewal')}
      </Text>
      <Row wrap style={styles.links}>
        <Button
          variant="quiet"
          role="link"
          label={t('premium.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
        <Button
          variant="quiet"
          role="link"
          label={t('settings.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
