/** Longer than a slow phone takes to paint a tap's result, and too short for the user to notice. */
export const AFTER_PAINT_DELAY_MS = 50;

/** Runs work that a tap causes but its frame does not need. A timer of 0 ms can fire before that frame. */
export function runAfterPaint(task: () => void): void {
  setTimeout(task, AFTER_PAINT_DELAY_MS);
}
