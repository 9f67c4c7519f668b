import { createAccounts } from './accounts';
import { createClubs } from './clubs';
import { createMatches } from './matches';
import { createNetwork } from './network';
import { createRouter } from './router';

export type { TestUser } from './accounts';
export type { NetworkFault } from './network';
export { buildErrorReply, buildPageReply } from './router';

/**
 * The API's sign-in, people, club and match routes, behind an axios adapter. A test adds any other route with
 * `addRoute`, and the route added last wins. An unknown route is a 404.
 */
export function createInMemoryServer() {
  const accounts = createAccounts();
  const clubs = createClubs(accounts);
  const matches = createMatches(accounts, clubs);
  const router = createRouter(accounts.authenticate);
  [accounts, clubs, matches].forEach(({ registerRoutes }) => registerRoutes(router));

  const { addUser, getUser, getSignInCode, startSession, endSessions } = accounts;
  const { addMatch, getMatch, updateMatch, confirmMatch, disputeMatch } = matches;
  return {
    ...createNetwork(router.handleRequest),
    addRoute: router.addRoute,
    addPublicRoute: router.addPublicRoute,
    addUser,
    getUser,
    getSignInCode,
    startSession,
    endSessions,
    addClub: clubs.addClub,
    addMatch,
    getMatch,
    updateMatch,
    confirmMatch,
    disputeMatch,
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
