/** Two clocks, in milliseconds. Anyone can set `wall`; nobody can set `awake`, but it stops while the phone sleeps. */
export interface Moment {
  wall: number
  awake: number
}

/** The network corrects a phone's clock by about this much. */
const DRIFT_MS = 2000

/** If the clocks disagree it counts as for ever: a short sleep looks just like a long one with the clock set back. */
export function elapsed(from: Moment, to: Moment): number {
  const wall = to.wall - from.wall
  const awake = to.awake - from.awake
  return Math.abs(wall - awake) > DRIFT_MS ? Infinity : Math.max(wall, awake)
}
