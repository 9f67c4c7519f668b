import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMembershipOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Celebration } from '@/components/Celebration';
import { LegalLinks } from '@/components/LegalLinks';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServices } from '@/services/context';

import { ExtrasCard } from './ExtrasCard';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { OfferPicker } from './OfferPicker';
import { OutcomeNotice } from './OutcomeNotice';
import { StatusHero } from './StatusHero';
import { type Checkout, useCheckout } from './useCheckout';

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation('membership');
  const { billing } = useServices();
  const statusQuery = useQuery({ ...getMembershipOptions(), ...OFFLINE_CACHE });
  const checkout = useCheckout(billing, statusQuery.data);
  const { outcome, purchase, restore, runningAction } = checkout;

  return (
    <>
      <Screen
        title={t('title')}
        onRefresh={statusQuery.refetch}
        footer={(outcome ?? purchase) && <CheckoutFooter checkout={checkout} />}
      >
        <QueryView query={statusQuery}>
          {(status) => (
            <>
              <StatusHero status={status} />
              <ExtrasCard isUnlocked={status.isMember} />
              {status.isMember && status.store && <ManageSubscriptionButton store={status.store} />}
              {!status.isMember && (billing ? <Offers checkout={checkout} /> : <UnavailableCard />)}
            </>
          )}
        </QueryView>
        <Stack gap="none">
          {restore && (
            <Button
              variant="text"
              label={t('restore')}
              isLoading={runningAction === 'restore'}
              isDisabled={runningAction === 'purchase'}
              onPress={restore}
            />
          )}
          <LegalLinks />
        </Stack>
      </Screen>
      {outcome === 'joined' && <Celebration />}
    </>
  );
}

function Offers({ checkout: { offersQuery, selectedOffer, selectOffer } }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation('membership');
  return (
    <QueryView
      query={offersQuery}
      skeleton={<CardSkeleton height={100} />}
      isEmpty={(offers) => offers.length === 0}
      empty={<UnavailableCard />}
    >
      {(offers) => (
        <>
          <OfferPicker offers={offers} selectedId={selectedOffer?.id} onSelect={selectOffer} />
          <Text variant="caption" tone="muted" align="center">
            {t('renewalTerms')}
          </Text>
        </>
      )}
    </QueryView>
  );
}

function UnavailableCard(): ReactNode {
  const { t } = useTranslation('membership');
  return <MessageCard icon="store-off-outline" title={t('unavailable.title')} message={t('unavailable.message')} />;
}

function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation('membership');
  const { outcome, purchase, selectedOffer, runningAction } = checkout;
  return (
    <Stack gap="sm">
      {outcome && <OutcomeNotice outcome={outcome} />}
      {purchase && selectedOffer && (
        <Button
          label={t(`periods.${selectedOffer.period}.join`, { price: selectedOffer.price })}
          isLoading={runningAction === 'purchase'}
          isDisabled={runningAction === 'restore'}
          onPress={purchase}
        />
      )}
    </Stack>
  );
}
