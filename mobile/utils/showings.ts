/** How long a code must be out of view before it counts as shown again. */
export const OUT_OF_VIEW_MS = 2000;

/**
 * A camera reports a code many times a second. This tells a new showing from the same one going on,
 * or a ticket held still would turn from green to amber.
 */
export function trackShowings() {
  const lastSeen = new Map<string, number>();
  /** While the door is `busy`, a new code waits its turn: it is not counted as seen. */
  return function isNewShowing(code: string, at: number, busy: boolean): boolean {
    for (const [each, seenAt] of lastSeen) if (at - seenAt >= OUT_OF_VIEW_MS) lastSeen.delete(each);
    const isNew = !lastSeen.has(code);
    if (isNew && busy) return false;
    lastSeen.set(code, at);
    return isNew;
  };
}
