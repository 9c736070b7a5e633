const REPEAT_WINDOW_MS = 700;
const BOUNCE_WINDOW_MS = 250;
const SAME_SPOT_RADIUS = 28;

/**
 * Which second press on the same spot a control ignores: none, one that repeats its own,
 * or any, including one meant for a control that has since scrolled or navigated away.
 */
export type RepeatGuard = 'none' | 'own' | 'any';

export interface Press {
  readonly control: object;
  readonly x: number;
  readonly y: number;
  readonly time: number;
}

// Shared by every control: there is one thumb.
let previous: Press | null = null;
let windowMs = REPEAT_WINDOW_MS;

/** The last press moved nothing, so a press just beside it is soon a correction, not a repeat. */
export function allowCorrection(): void {
  windowMs = BOUNCE_WINDOW_MS;
}

/** An ignored press does not extend the window, so steady tapping still gets through. */
export function admitPress(press: Press, guard: RepeatGuard): boolean {
  // A key or a screen reader presses a control without touching any spot.
  const touched = Boolean(press.x || press.y);
  const repeated =
    touched &&
    previous !== null &&
    (guard === 'any' ||
      (guard === 'own' && previous.control === press.control)) &&
    press.time - previous.time <= windowMs &&
    Math.hypot(press.x - previous.x, press.y - previous.y) <= SAME_SPOT_RADIUS;
  if (!repeated) {
    previous = touched ? press : null;
    windowMs = REPEAT_WINDOW_MS;
  }
  return !repeated;
}
