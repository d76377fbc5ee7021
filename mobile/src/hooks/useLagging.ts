import { useEffect, useState } from 'react'

/**
 * The value, a moment late. Unlike `useDeferredValue`, its render is never abandoned: FlashList takes in new rows while
 * it renders, and crashes if React then goes back to the former ones.
 */
export function useLagging<Value extends string | boolean>(value: Value): Value {
  const [lagging, setLagging] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), 0)
    return () => clearTimeout(timer)
  }, [value])
  return lagging
}
