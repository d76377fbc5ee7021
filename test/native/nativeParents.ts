import type { ReactTestInstance } from 'react-test-renderer'

/** The conditions for `formsStackingContext` in React Native's `ViewShadowNode.cpp` that a wrapping view may meet. */
function holdsItsChildren({ type, props }: ReactTestInstance) {
  const style = Object.assign({}, ...[props.style].flat(Infinity))
  return (
    type !== 'View' ||
    props.collapsable === false ||
    ['accessible', 'aria-hidden', 'aria-modal', 'accessibilityElementsHidden', 'nativeID'].some(
      (name) => props[name]
    ) ||
    (props.importantForAccessibility ?? 'auto') !== 'auto' ||
    ['none', 'box-only'].includes(style.pointerEvents ?? props.pointerEvents) ||
    (style.opacity ?? 1) !== 1 ||
    style.display === 'none' ||
    style.overflow === 'hidden' ||
    ['transform', 'zIndex', 'filter'].some((name) => name in style)
  )
}

/**
 * How many levels up each view is that would hold this element on a phone. React Native leaves the other views out, so
 * whenever this list changes the phone detaches the element and attaches it to another parent.
 */
export function nativeParentsOf(element: ReactTestInstance) {
  const levels: number[] = []
  for (let parent = element.parent, level = 1; parent; parent = parent.parent, level++) {
    if (typeof parent.type === 'string' && holdsItsChildren(parent)) levels.push(level)
  }
  return levels
}
