import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Topic } from './frames';
import type { LiveConnection } from './liveConnection';

export const LiveContext = createContext<LiveConnection | null>(null);

function useLiveConnection(): LiveConnection {
  const connection = use(LiveContext);
  if (!connection) throw new Error('useLiveConnection requires a LiveProvider');
  return connection;
}

/** Keeps the queries about `topic` current while the caller is mounted. Null subscribes to nothing. */
export function useLiveTopic(topic: Topic | null): void {
  const { subscribe } = useLiveConnection();
  useEffect(() => (topic ? subscribe(topic) : undefined), [subscribe, topic]);
}

export function useIsLiveInterrupted(): boolean {
  return useStore(useLiveConnection().state, ({ isInterrupted }) => isInterrupted);
}
