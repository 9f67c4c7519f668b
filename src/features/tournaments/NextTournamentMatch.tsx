import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getOpponent } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { useContextIds } from '@/sync';
import { spacing } from '@/theme';

import {
  buildDrawModel,
  buildMatchSetup,
  type DrawModel,
  findEntrantSide,
  findSideEntrant,
  type Fixture,
  getEntrantSchedule,
  getSchedule,
} from './drawModel';
import { useRunningDraws } from './drawQueries';
import { formatRound, formatSide, formatSlot, useTournamentText } from './drawText';
import { EntrantAvatars } from './EntrantAvatars';
import { useStartScoring } from './fixture/useStartScoring';

/** The user's next fixture in each running tournament, soonest first. One that has started is a match in progress. */
export function NextTournamentMatch(): ReactNode {
  const t = useTournamentText();
  const user = useCurrentUser();
  const startedIds = useContextIds();
  const draws = useRunningDraws()
    .map((draw) => buildDrawModel(draw, user.id))
    .filter(({ ownEntrant }) => !ownEntrant?.isWithdrawn);
  const drawsByFixture = new Map(
    draws.flatMap((draw) => {
      const ownFixtures = getEntrantSchedule(draw, draw.ownEntrant);
      const fixture = ownFixtures.find(({ id, status }) => status === 'scheduled' && !startedIds.includes(id));
      return fixture ? [[fixture, draw] as const] : [];
    }),
  );
  const [soonest, ...later] = getSchedule([...drawsByFixture.keys()]).flatMap((fixture) => {
    const draw = drawsByFixture.get(fixture);
    return draw ? { draw, fixture } : [];
  });
  if (!soonest) return null;

  return (
    <>
      <SectionHeader icon="tournament" title={t('home.title', { count: drawsByFixture.size })} />
      <ListCard>
        <View>
          <NextFixtureRow {...soonest} />
          <NextFixtureButtons {...soonest} />
        </View>
        {later.map(({ draw, fixture }) => (
          <NextFixtureRow key={fixture.id} draw={draw} fixture={fixture} onPress={() => openDraw(draw)} />
        ))}
      </ListCard>
    </>
  );
}

type FixtureProps = { draw: DrawModel; fixture: Fixture };

function openDraw(draw: DrawModel): void {
  router.push(`/tournaments/${draw.tournament.id}`);
}

function NextFixtureRow({ draw, fixture, onPress }: FixtureProps & { onPress?: () => void }): ReactNode {
  const t = useTournamentText();
  const opponentSide = getOpponent(findEntrantSide(fixture, draw.ownEntrant) ?? 'A');
  const opponent = findSideEntrant(draw, fixture, opponentSide);

  return (
    <ListRow
      avatar={opponent ? <EntrantAvatars entrant={opponent} size={36} /> : <IconTile icon="help" size={36} />}
      title={t('home.versus', { name: formatSide(t, draw, fixture, opponentSide) })}
      subtitle={
        <>
          <Text variant="caption" tone="muted">
            {joinCaption(draw.tournament.name, formatRound(t, draw, fixture.round, 'fixture'))}
          </Text>
          <Text variant="captionStrong" tone="primary" isTabular>
            {formatSlot(t, fixture)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

function NextFixtureButtons({ draw, fixture }: FixtureProps): ReactNode {
  const t = useTournamentText();
  const startScoring = useStartScoring();
  const setup = buildMatchSetup(draw, fixture);

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button variant="secondary" size="small" label={t('home.seeDraw')} onPress={() => openDraw(draw)} />
        {setup && <Button size="small" icon="play" label={t('fixture.score')} onPress={() => startScoring(setup)} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
