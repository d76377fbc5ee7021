/** Props that keep a view and all in it from screen readers and the keyboard. */
export function outOfReach(isOut = true): { 'aria-hidden': boolean; inert: boolean } {
  return { 'aria-hidden': isOut, inert: isOut }
}
