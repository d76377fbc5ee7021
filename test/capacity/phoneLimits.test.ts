import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { expect, it } from 'vitest'
import { HEAP_CAP } from '../support/builtServer'

it("refuses what is far past each of the phone's limits, under a heap cap", async () => {
  const program = fileURLToPath(new URL('pastPhoneLimits.ts', import.meta.url))
  const { stdout } = await promisify(execFile)(process.execPath, [HEAP_CAP, '--import', 'tsx', program])
  expect(JSON.parse(stdout)).toEqual({
    record: 'recordTooLarge',
    file: 'fileTooLarge',
    files: 'tooManyAttachments',
    calendar: 'tooLarge',
    events: 'tooManyEvents',
    repeat: ['Cardiology: tooOften'],
    afterwards: 'accepted',
  })
})
