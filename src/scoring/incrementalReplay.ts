import { applyScoreEvent, createMatchState, replayMatch } from './engine';
import type { MatchConfig, MatchState, ScoreAction } from './types';

/**
 * Returns a memoised `replayMatch` for a log that grows. When `events` extends the previous
 * argument, only the new events are applied; an undo or a replaced log is replayed in full.
 */
export function createIncrementalReplay(config: MatchConfig): (events: readonly ScoreAction[]) => MatchState {
  let previousEvents: readonly ScoreAction[] = [];
  let state = createMatchState(config);
  return (events) => {
    const lastIndex = previousEvents.length - 1;
    const isExtension = events[lastIndex] === previousEvents[lastIndex];
    const newEvents = events.slice(previousEvents.length);
    state =
      isExtension && newEvents.every(({ type }) => type !== 'undo')
        ? newEvents.reduce(applyScoreEvent, state)
        : replayMatch(config, events);
    previousEvents = events;
    return state;
  };
}
