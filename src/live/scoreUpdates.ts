import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import type { Draw, MatchDetail } from '@/api/generated';
import { getMatchQueryKey, getTournamentQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { zScoreEvent, zSetScore } from '@/api/generated/zod.gen';

import { type Change, parseTopic } from './frames';

const matchScoreSchema = z.object({ sets: z.array(zSetScore), events: z.array(zScoreEvent) });
const fixtureScoreSchema = z.object({ fixtureId: z.string(), matchId: z.string(), sets: z.array(zSetScore) });

/** Undefined unless the first of the published events is in the cached log, or starts it. */
function extendMatch(match: MatchDetail, data: unknown): MatchDetail | undefined {
  const score = matchScoreSchema.safeParse(data).data;
  const firstEvent = score?.events[0];
  if (!score || !firstEvent) return undefined;
  const cachedEvent = match.events[firstEvent.seq - 1];
  const isSameLog = cachedEvent?.at === firstEvent.at && cachedEvent.device === firstEvent.device;
  if (!isSameLog && firstEvent.seq > 1) return undefined;

  const events = [...match.events.slice(0, firstEvent.seq - 1), ...score.events];
  // Two API processes can publish consecutive points out of order.
  if (events.length < match.events.length) return match;
  return { ...match, sets: score.sets, events, highestSeq: events.length };
}

function updateDraw(draw: Draw, data: unknown): Draw | undefined {
  const score = fixtureScoreSchema.safeParse(data).data;
  const fixture = draw.fixtures.find(({ id }) => id === score?.fixtureId);
  if (!score || (fixture?.status !== 'scheduled' && fixture?.status !== 'live')) return undefined;
  const { matchId, sets } = score;
  return {
    ...draw,
    fixtures: draw.fixtures.map((item) => (item === fixture ? { ...item, matchId, sets, status: 'live' } : item)),
  };
}

function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined,
): boolean {
  const updatedData = queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  // A reply in flight may be older than the update, and would overwrite it.
  return updatedData !== undefined && queryClient.isFetching({ queryKey }) === 0;
}

/** Writes a published score into the cached match or draw. Returns false if that query must be refetched as well. */
export function applyScoreChange(queryClient: QueryClient, { topic, data }: Change): boolean {
  const { resourceType, id } = parseTopic(topic);
  return resourceType === 'match'
    ? updateQuery<MatchDetail>(queryClient, getMatchQueryKey({ path: { id } }), (match) => extendMatch(match, data))
    : updateQuery<Draw>(queryClient, getTournamentQueryKey({ path: { id } }), (draw) => updateDraw(draw, data));
}
