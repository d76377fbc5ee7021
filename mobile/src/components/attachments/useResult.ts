import { useEffect, useState } from 'react'

interface Result<Value> {
  value?: Value
  failed?: boolean
  error?: unknown
}

/** Runs `load` and gives its value or error. The result is empty while it runs, and again whenever `load` changes. */
export function useResult<Value>(load: (() => Promise<Value>) | undefined): Result<Value> {
  const [settled, setSettled] = useState<Result<Value> & { load: unknown }>()
  useEffect(() => {
    let wanted = true
    load?.().then(
      (value) => wanted && setSettled({ load, value }),
      (error: unknown) => wanted && setSettled({ load, failed: true, error })
    )
    return () => {
      wanted = false
    }
  }, [load])
  return settled && settled.load === load ? settled : {}
}
