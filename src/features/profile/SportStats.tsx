import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SportProfile } from '@/api/generated';
import { FormDots } from '@/components/FormDots';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { formatOrdinal, formatPercent, formatScorePair } from '@/format/numbers';
import { useCurrentClub } from '@/session/currentClub';

import { useStandings } from './profileQueries';

type Props = { playerId: string; sportProfile: SportProfile };

export function SportStats({ playerId, sportProfile }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { sport, rating, wins, losses, form, bests, bestPartnership } = sportProfile;
  const { club } = useCurrentClub();
  const standing = useStandings(playerId).find((candidate) => candidate.sport === sport);
  const peakMatchId = bests.find(({ kind }) => kind === 'peakRating')?.matchId;

  return (
    <>
      <Row align="stretch">
        <StatTile value={formatScorePair(wins, losses)} label={t('stats.record')} />
        <StatTile value={formatPercent(wins / (wins + losses))} label={t('stats.winRate')} />
        {rating && (
          <StatTile
            value={rating.peak}
            label={t('stats.peak')}
            onPress={peakMatchId ? () => router.push(`/matches/${peakMatchId}`) : undefined}
          />
        )}
      </Row>
      <ListCard>
        <ListRow
          icon="pulse"
          title={t('stats.form')}
          trailing={<FormDots results={form.map((outcome) => (outcome === 'win' ? 'W' : 'L'))} />}
        />
        {club && standing && (
          <ListRow
            icon="podium"
            title={t('stats.standing')}
            subtitle={t('stats.rankedPlayers', { count: standing.playerCount, club: club.name })}
            value={formatOrdinal(standing.rank)}
            isValueStrong
            onPress={() => router.push(`/clubs/${club.id}`)}
          />
        )}
        {bestPartnership && (
          <ListRow
            icon="account-multiple-outline"
            title={t('stats.bestPartner')}
            subtitle={bestPartnership.partner.displayName}
            value={formatScorePair(bestPartnership.wins, bestPartnership.losses)}
            isValueStrong
            onPress={() => router.push(`/players/${bestPartnership.partner.id}`)}
          />
        )}
      </ListCard>
    </>
  );
}
