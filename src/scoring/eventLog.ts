import type { ScoreAction } from './types';

function isUndoable({ type }: ScoreAction): boolean {
  return type === 'point' || type === 'periodEnd';
}

/** Applies each undo: it removes the last point or periodEnd, and any serve event after it. */
export function getEffectiveEvents<Event extends ScoreAction>(events: readonly Event[]): Event[] {
  const effectiveEvents: Event[] = [];
  const undoableIndexes: number[] = [];
  for (const event of events) {
    if (event.type !== 'undo') {
      if (isUndoable(event)) undoableIndexes.push(effectiveEvents.length);
      effectiveEvents.push(event);
      continue;
    }
    const undoneIndex = undoableIndexes.pop();
    if (undoneIndex === undefined) continue;
    const removedEvents = effectiveEvents.splice(undoneIndex);
    effectiveEvents.push(...removedEvents.filter(({ type }) => type === 'timeout'));
  }
  return effectiveEvents;
}

export function canUndo(events: readonly ScoreAction[]): boolean {
  return getEffectiveEvents(events).some(isUndoable);
}
