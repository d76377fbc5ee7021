import type { NewFile } from '@tendfold/core/vault'
import { useEffect, useState } from 'react'
import { navigationRef } from '../../navigation/routes'
import type { ScanPage } from './scan/pages'

interface Request<Input, Answer> {
  input: Input
  answer(value: Answer | undefined): void
}

interface Handoff<Input, Answer> {
  /** Opens the screen. Resolves with its answer, or with nothing if it closes without one. */
  open(input: Input): Promise<Answer | undefined>
  useRequest(): Request<Input, Answer>
}

/** Carries unsaved bytes to a screen and back, since a route's params should hold only ids. */
function handoff<Input, Answer>(route: 'Scan' | 'Preview'): Handoff<Input, Answer> {
  let waiting: Request<Input, Answer> | undefined
  return {
    open: (input) =>
      new Promise((answer) => {
        waiting = { input, answer }
        navigationRef.navigate(route)
      }),
    useRequest() {
      const [request] = useState(waiting)
      useEffect(
        () => () => {
          request?.answer(undefined)
          if (waiting === request) waiting = undefined
        },
        [request]
      )
      if (!request) throw new Error(`${route} was opened with nothing to show`)
      return request
    },
  }
}

export const scanEditor = handoff<ScanPage, NewFile>('Scan')
export const preview = handoff<NewFile, never>('Preview')
