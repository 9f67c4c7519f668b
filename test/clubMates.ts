import { createInMemoryServer } from './server';

/** A server on which Maya owns Riverside and Tom belongs to it. `isMember` gives Maya the paid plan. */
export function createClubMates({ isMember = false } = {}) {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya Okafor', isMember });
  const tom = server.addUser({ displayName: 'Tom Hartley' });
  return { server, maya, tom, club: server.addClub({ name: 'Riverside', members: [maya, tom] }) };
}
