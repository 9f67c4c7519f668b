import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createClub, joinClub, requestCode, updateMe, verifyCode } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import { API_URL } from './environment';

/** An account on the real server. Pass `client` to any generated API function to act as that player. */
export type Player = { id: string; email: string; token: string; client: Client };

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  const { data } = await axios.get(`${API_URL}/dev/mail/latest`, { params: { to: email } });
  return data.code;
}

export async function signInPlayer(email: string): Promise<Player> {
  const client = createClient({ baseURL: API_URL, throwOnError: true });
  await requestCode({ client, body: { email } });
  const { data } = await verifyCode({ client, body: { email, code: await getSignInCode(email) } });
  client.setConfig({ auth: data.token });
  return { id: data.user.id, email, token: data.token, client };
}

export async function createPlayer(displayName: string): Promise<Player> {
  const player = await signInPlayer(createEmail());
  await updateMe({ client: player.client, body: { displayName, homeSports: ['tennis'] } });
  return player;
}

export async function createClubOf(owner: Player, ...members: Player[]) {
  const { data: club } = await createClub({
    client: owner.client,
    body: { kind: 'club', name: 'Test Club', sports: ['tennis', 'pickleball'] },
  });
  for (const { client } of members) await joinClub({ client, body: { inviteCode: club.inviteCode } });
  return club;
}
