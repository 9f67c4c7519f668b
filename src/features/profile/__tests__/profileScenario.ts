import { createClubMates } from '@test/clubMates';
import { type TestUser } from '@test/server';
import type { SportProfile } from '@/api/generated';

export function buildSportProfile(fields: Partial<SportProfile> = {}, rating = 1230): SportProfile {
  return {
    sport: 'tennis',
    wins: 34,
    losses: 18,
    form: ['loss', 'win'],
    bests: [],
    bestPartnership: null,
    rating: {
      sport: 'tennis',
      rating,
      tier: 'baseline',
      matchesPlayed: 52,
      isProvisional: false,
      peak: 1280,
      lastChange: 18,
      tierProgress: { nextTier: 'rally', pointsToNextTier: 1250 - rating, fraction: 0.87 },
    },
    ...fields,
  };
}

export function createProfileScenario({ isMember = false } = {}) {
  const { server, maya, tom } = createClubMates({ isMember });
  server.addRoute('GET', '/players/:id/standings', () => ({
    body: { results: [{ sport: 'tennis', rank: 3, playerCount: 12 }] },
  }));

  function setProfile({ id, displayName }: TestUser, sports: SportProfile[]) {
    server.addRoute('GET', `/players/${id}`, () => ({
      body: { player: { id, displayName, photoUrl: null }, sports, streakWeeks: 0, achievements: [] },
    }));
  }

  return { server, maya, tom, setProfile };
}
