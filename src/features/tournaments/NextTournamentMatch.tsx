import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getOpponent } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { useContextIds } from '@/sync';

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
import { formatRound, formatSide, formatSlot, joinCaption, useTournamentText } from './drawText';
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
  if (drawsByFixture.size === 0) return null;

  return (
    <>
      <SectionHeader icon="tournament" title={t('home.title', { count: drawsByFixture.size })} />
      {getSchedule([...drawsByFixture.keys()]).map((fixture) => {
        const draw = drawsByFixture.get(fixture);
        return draw && <NextFixtureCard key={fixture.id} draw={draw} fixture={fixture} />;
      })}
    </>
  );
}

function NextFixtureCard({ draw, fixture }: { draw: DrawModel; fixture: Fixture }): ReactNode {
  const t = useTournamentText();
  const startScoring = useStartScoring();
  const opponentSide = getOpponent(findEntrantSide(fixture, draw.ownEntrant) ?? 'A');
  const opponent = findSideEntrant(draw, fixture, opponentSide);
  const setup = buildMatchSetup(draw, fixture);

  return (
    <Card>
      <Row gap="md">
        {opponent ? <EntrantAvatars entrant={opponent} size={40} /> : <IconTile icon="help" size={40} />}
        <Stack gap="none" isFlexible>
          <Text variant="caption" tone="muted">
            {joinCaption(draw.tournament.name, formatRound(t, draw, fixture.round, 'fixture'))}
          </Text>
          <Text variant="bodyStrong">{t('home.versus', { name: formatSide(t, draw, fixture, opponentSide) })}</Text>
          <Text variant="label" tone="primary" isTabular>
            {formatSlot(t, fixture)}
          </Text>
        </Stack>
      </Row>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('home.seeDraw')}
          onPress={() => router.push(`/tournaments/${draw.tournament.id}`)}
        />
        {setup && <Button size="small" icon="play" label={t('fixture.score')} onPress={() => startScoring(setup)} />}
      </ButtonRow>
    </Card>
  );
}
