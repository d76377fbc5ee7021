/**
 * Props that keep a view and all in it from screen readers and the keyboard.
 *
 * React Native leaves a plain view out of the native tree, but needs it there once it is hidden. Without
 * `collapsable: false`, each change would detach everything inside the view and attach it to a new parent.
 */
export function outOfReach(isOut = true): { 'aria-hidden': boolean; inert: boolean; collapsable: false } {
  return { 'aria-hidden': isOut, inert: isOut, collapsable: false }
}
