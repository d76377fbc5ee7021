import type { ExportStep } from '@tendfold/core/export'
import type { Relative } from '@tendfold/core/vault'
import { useEffect, useRef, useState } from 'react'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { makeExport, type ExportChoices, type FinishedExport } from './makeExport'

/** A pause before each step, so that its progress text is drawn before encrypting blocks the thread. */
const PAINT_MS = 50

interface Exporter {
  /** In words, while an export is under way. */
  progress: string | undefined
  /** Gives nothing if the device check was refused, or the export was stopped. */
  start(choices: ExportChoices): Promise<FinishedExport | undefined>
  stop(): void
}

export function useExport(relative: Relative): Exporter {
  const vault = useVault()
  const services = useServices()
  const { admit } = useLock()
  const [progress, setProgress] = useState<string>()
  const running = useRef<AbortController>(undefined)
  useEffect(() => () => running.current?.abort(), [])

  async function start(choices: ExportChoices): Promise<FinishedExport | undefined> {
    running.current = new AbortController()
    const { signal } = running.current
    const stopped = new Promise<undefined>((resolve) => signal.addEventListener('abort', () => resolve(undefined)))
    async function show(words: string, pauseMs: number): Promise<void> {
      if (!signal.aborted) setProgress(words)
      await new Promise((resolve) => setTimeout(resolve, pauseMs))
      if (signal.aborted) throw new Error('The export was stopped')
    }
    const beforeStep = (step: ExportStep): Promise<void> =>
      step.name === 'files'
        ? show(t('exporting.steps.files', step), 0)
        : show(t(`exporting.steps.${step.name}`), PAINT_MS)
    async function run(): Promise<FinishedExport> {
      await show(t('exporting.steps.reading'), PAINT_MS)
      const finished = await makeExport({ vault, services, relative }, choices, beforeStep)
      // The last step blocks the thread. Pause once more, so that a tap on Stop made during it still counts.
      await beforeStep({ name: 'protecting' })
      return finished
    }

    if (!(await admit(t('exporting.checkReason')))) return undefined
    return Promise.race([stopped, run()]).finally(() => setProgress(undefined))
  }

  return { progress, start, stop: () => running.current?.abort() }
}
