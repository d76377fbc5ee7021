import type { NewFile } from '@tendfold/core/vault'
import { useRef, useState } from 'react'
import { useServices } from '../../../hooks/useServices'
import { describeError } from '../../../i18n/describeError'
import { fileOfScan, pageFrom, turnPage, type ScanPage } from './pages'

interface ScanState {
  pages: readonly ScanPage[]
  /** The index of the page that is shown, which the actions apply to. */
  index: number
}

export interface Scan extends ScanState {
  busy: boolean
  problem: string | undefined
  select(index: number): void
  add(): void
  retake(): void
  turn(): void
  move(by: -1 | 1): void
  remove(): void
  finish(): void
}

/** The pages of a scan in the making. A step that fails or is cancelled leaves them as they were. */
export function useScan(first: ScanPage, onFinished: (file: NewFile) => void): Scan {
  const services = useServices()
  const { images, pickers } = services
  const [{ pages, index }, setScanState] = useState<ScanState>({ pages: [first], index: 0 })
  const [problem, setProblem] = useState<string>()
  const [busy, setBusy] = useState(false)
  const running = useRef(false)
  const shown = pages[index]

  async function run(step: () => Promise<void>): Promise<void> {
    if (running.current) return
    running.current = true
    setBusy(true)
    setProblem(undefined)
    await step().catch((error: unknown) => setProblem(describeError(error)))
    running.current = false
    setBusy(false)
  }

  function putPage(page: ScanPage | undefined, at: number): void {
    if (page) setScanState({ pages: [...pages.slice(0, at), page, ...pages.slice(at + 1)], index: at })
  }

  const others = pages.filter((page) => page !== shown)
  return {
    pages,
    index,
    busy,
    problem,
    select: (selected) => setScanState((state) => ({ ...state, index: selected })),
    add: () => run(async () => putPage(await pageFrom(images, await pickers.camera()), pages.length)),
    retake: () => run(async () => putPage(await pageFrom(images, await pickers.camera()), index)),
    turn: () => run(async () => putPage(shown && (await turnPage(images, shown)), index)),
    move(by) {
      const to = index + by
      if (shown) setScanState({ pages: [...others.slice(0, to), shown, ...others.slice(to)], index: to })
    },
    remove: () => setScanState({ pages: others, index: Math.min(index, others.length - 1) }),
    finish: () => run(async () => onFinished(await fileOfScan(services, pages))),
  }
}
