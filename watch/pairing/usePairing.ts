import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { pollWatchPairing, startWatchPairing, type PairingOffer, type PairingStatus } from '@/api/generated';
import { useSession } from '@/session/SessionProvider';

const POLL_INTERVAL_MS = 2_000;

type Pairing = PairingOffer & PairingStatus;

/** Polls `current`, or starts a new pairing if there is none or it has expired. */
async function advancePairing(current: Pairing | undefined): Promise<Pairing> {
  if (current) {
    try {
      const { data: status } = await pollWatchPairing({ body: { secret: current.secret } });
      return { ...current, ...status };
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  const { data: offer } = await startWatchPairing();
  return { ...offer, credentials: null };
}

/** Keeps a valid code on screen, and starts the session once the user approves it on the phone. */
export function usePairing(): { code: string | undefined; hasFailed: boolean } {
  const { startSession } = useSession();
  const { data, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: ['pairing'],
    queryFn: ({ client, queryKey }) => advancePairing(client.getQueryData(queryKey)),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
  const credentials = data?.credentials;

  useEffect(() => {
    if (credentials) void startSession(credentials);
  }, [credentials, startSession]);

  // A query without data leaves its error state during each refetch, which would make the screen flicker.
  return { code: data?.code, hasFailed: errorUpdatedAt > dataUpdatedAt };
}
