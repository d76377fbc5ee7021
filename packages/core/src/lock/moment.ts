/** Two clocks, in milliseconds. Anyone can set `wall`; nobody can set `awake`, but it stops while the phone sleeps. */
export interface Moment {
  wall: number
  awake: number
}

/** The network corrects a phone's clock by about this much. */
const DRIFT_MS = 2000

/** The longer of the two clocks' answers. If the wall clock was set back, no one can tell, so it counts as for ever. */
export function elapsed(from: Moment, to: Moment): number {
  const wall = to.wall - from.wall
  const awake = to.awake - from.awake
  return wall < awake - DRIFT_MS ? Infinity : Math.max(wall, awake)
}
