import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Draw, Entrant } from '@/api/generated';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Celebration } from '@/components/Celebration';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatScoreLine } from '@/format/scores';
import { getOpponent } from '@/scoring';
import { useServices } from '@/services/context';
import { palette, spacing } from '@/theme';

import {
  type DrawModel,
  findEntrant,
  findEntrantSide,
  findSideEntrant,
  type Fixture,
  getEntrantName,
  getEntrantSchedule,
} from './drawModel';
import { useDraw, useDrawModel } from './drawQueries';
import { formatDates, formatDiscipline, formatRound, formatSide, formatState, useTournamentText } from './drawText';
import { EntrantAvatars } from './EntrantAvatars';
import { usePublicUrl } from './usePublicUrl';

export function ChampionScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const t = useTournamentText();
  const query = useDraw(tournamentId);

  return (
    <Screen title={query.data?.tournament.name ?? t('title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardSkeleton height={320} />}>
        {(data) => <ChampionDetails data={data} />}
      </QueryView>
    </Screen>
  );
}

/** The losers of the final and the semi-finals, or second and third in the standings. */
function getRunnersUp(draw: DrawModel): Entrant[] {
  if (!draw.isKnockout) return draw.standings.slice(1, 3).flatMap(({ seed }) => findEntrant(draw, seed) ?? []);
  return draw.fixtures
    .slice(-3)
    .reverse()
    .flatMap((fixture) => (fixture.winner && findSideEntrant(draw, fixture, getOpponent(fixture.winner))) ?? []);
}

function ChampionDetails({ data }: { data: Draw }): ReactNode {
  const t = useTournamentText();
  const draw = useDrawModel(data);
  const champion = findEntrant(draw, draw.tournament.championSeed);
  if (!champion) {
    return (
      <MessageCard
        icon="trophy-outline"
        title={t('champion.undecidedTitle')}
        message={t('champion.undecidedMessage')}
      />
    );
  }
  const laterRank = draw.isKnockout ? 'champion.semiFinalist' : 'champion.third';

  return (
    <>
      <Celebration />
      <ChampionHero draw={draw} champion={champion} />
      <SectionHeader icon="medal-outline" title={t('champion.runnersUp')} />
      <ListCard>
        {getRunnersUp(draw).map((entrant, index) => (
          <ListRow
            key={entrant.id}
            avatar={<EntrantAvatars entrant={entrant} />}
            title={getEntrantName(entrant)}
            value={t(index === 0 ? 'champion.runnerUp' : laterRank)}
          />
        ))}
      </ListCard>
      <SectionHeader icon="tournament" title={t('champion.route')} />
      <ListCard>
        {getEntrantSchedule(draw, champion).map((fixture) => (
          <ResultRow key={fixture.id} draw={draw} fixture={fixture} champion={champion} />
        ))}
      </ListCard>
    </>
  );
}

type ChampionProps = { draw: DrawModel; champion: Entrant };

function ChampionHero({ draw, champion }: ChampionProps): ReactNode {
  const t = useTournamentText();
  const { sharing } = useServices();
  const { tournament } = draw;
  const url = usePublicUrl(tournament);
  const name = getEntrantName(champion);
  const [runnerUp] = getRunnersUp(draw);
  const record = draw.standings[0]?.matches;
  const shareText = [t('champion.shareText', { name, tournament: tournament.name }), url].filter(Boolean).join('\n');

  return (
    <Hero style={styles.hero}>
      <Icon name="trophy" tone="primary" size={64} />
      <EntrantAvatars entrant={champion} size={56} ringColor={palette.white} />
      <Stack gap="xs">
        <Text variant="overline" tone="primary" align="center">
          {t(`champion.title.${tournament.format}`)}
        </Text>
        <Text role="heading" variant="display" align="center">
          {name}
        </Text>
        <Text align="center">
          {record
            ? t('champion.record', { won: record.won, played: record.won + record.lost })
            : runnerUp && t('champion.final', { name: getEntrantName(runnerUp) })}
        </Text>
        <Text variant="bodySmall" tone="muted" align="center">
          {joinCaption(formatDiscipline(t, tournament), formatDates(tournament))}
        </Text>
      </Stack>
      <Button
        variant="accent"
        icon="share-variant"
        label={t('champion.share')}
        onPress={() => void sharing.shareText(shareText)}
        style={styles.share}
      />
    </Hero>
  );
}

function ResultRow({ draw, fixture, champion }: ChampionProps & { fixture: Fixture }): ReactNode {
  const t = useTournamentText();
  const side = findEntrantSide(fixture, champion) ?? 'A';
  return (
    <ListRow
      title={t('home.versus', { name: formatSide(t, draw, fixture, getOpponent(side)) })}
      subtitle={joinCaption(formatRound(t, draw, fixture.round, 'fixture'), formatState(t, fixture))}
      value={formatScoreLine(draw.tournament.sport, fixture.sets, side)}
    />
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxl },
  share: { minWidth: 160, marginTop: spacing.xs },
});
