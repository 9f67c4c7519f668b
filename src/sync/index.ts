export type { EndReason } from '@/api/generated';

export { createMatchStore, type MatchStore } from './createMatchStore';
export { getRematchContext, isBlocked, isInProgress } from './localMatch';
export { MatchStoreProvider } from './MatchStoreProvider';
export { toMatchView, type MatchView } from './matchView';
export type { KeyValueStorage } from './recordStorage';
export type { Refusal } from './refusals';
export {
  useContextIds,
  useLocalMatch,
  useLocalMatches,
  useMatchActions,
  useMatchSelector,
  useQueueStatus,
  useStoreFailures,
  useSyncIssueIds,
} from './storeHooks';
export type {
  LocalMatch,
  MatchContext,
  MatchEnding,
  MatchPlayer,
  MatchSetup,
  ServerResult,
  TypedResult,
} from './types';
export { useMatchView, useMergedMatchViews } from './viewHooks';
export { toPlayerRef } from './wireFormat';
