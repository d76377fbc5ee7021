/** Two clocks, in milliseconds. Anyone can set `wall`; nobody can set `awake`, but it stops while the phone sleeps. */
export interface Moment {
  wall: number
  awake: number
}

/** The network corrects a phone's clock by about this much. */
const DRIFT_MS = 2000

/** The time between two moments. It is infinite if the clocks disagree, as the phone's clock may have been set back. */
export function elapsed(from: Moment, to: Moment): number {
  const wall = to.wall - from.wall
  const awake = to.awake - from.awake
  return Math.abs(wall - awake) > DRIFT_MS ? Infinity : Math.max(wall, awake)
}
