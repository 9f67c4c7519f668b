import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LadderDetail, LadderEntry } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { OutcomeDots } from '@/components/OutcomeDots';
import { StatusPill } from '@/components/StatusPill';
import { formatDate } from '@/format/dates';

import { getEligibility } from './eligibility';
import { openChallengeForm } from './ladderRoutes';
import { PositionChange } from './PositionChange';

type Props = { ladder: LadderDetail; entry: LadderEntry; onPress: () => void };

export function EntryRow({ ladder, entry, onPress }: Props): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const { position, player, form } = entry;
  const eligibility = getEligibility(ladder, entry);
  const isOwn = eligibility.kind === 'own';
  const challengeLabel = t('positions.challengeLabel', { name: player.displayName });

  function renderControl(): ReactNode {
    if (eligibility.kind === 'cooldown') {
      const label = t('positions.availableFrom', { date: formatDate(eligibility.availableAt) });
      return (
        <View accessible role="button" aria-disabled aria-label={`${challengeLabel}: ${label}`}>
          <StatusPill tone="warning" label={label} />
        </View>
      );
    }
    if (eligibility.kind !== 'available') return null;
    return (
      <Button
        variant="secondary"
        size="small"
        label={t('positions.challenge')}
        aria-label={challengeLabel}
        onPress={() => openChallengeForm(ladder, player.id)}
      />
    );
  }

  const control = renderControl();
  const status =
    eligibility.kind === 'open' ? (
      <StatusPill tone="primary" label={t('positions.open')} />
    ) : (
      <PositionChange change={entry.recentChange} />
    );

  return (
    <ListRow
      rank={position}
      avatar={<Avatar id={player.id} name={player.displayName} photoUrl={player.photoUrl} />}
      title={isOwn ? t('common:you') : player.displayName}
      subtitle={form.length > 0 ? <OutcomeDots form={form} /> : t('positions.noForm')}
      trailing={!control && status}
      control={control}
      hasChevron={false}
      isHighlighted={isOwn}
      onPress={onPress}
    />
  );
}
