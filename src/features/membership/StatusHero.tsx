import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipStatus } from '@/api/generated';
import { Hero } from '@/components/Hero';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';

function getStatusKey({
  isMember,
  memberUntil,
  willRenew,
}: MembershipStatus): 'renewing' | 'ending' | 'lapsed' | 'free' {
  if (isMember) return willRenew ? 'renewing' : 'ending';
  return memberUntil ? 'lapsed' : 'free';
}

export function StatusHero({ status }: { status: MembershipStatus }): ReactNode {
  const { t } = useTranslation('membership');
  const key = getStatusKey(status);
  const date = status.memberUntil ? formatDate(status.memberUntil) : '';

  return (
    <Hero
      overline={t('overline')}
      title={t(`status.${key}.title`)}
      trailing={status.isMember ? <StatusPill tone="accent" icon="star" label={t('badge')} /> : undefined}
    >
      <Text variant="bodySmall" tone="muted">
        {t(`status.${key}.message`, { date })}
      </Text>
    </Hero>
  );
}
