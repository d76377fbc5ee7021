import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { defineConfig } from 'vitest/config'
import { BaseSequencer, type TestSpecification } from 'vitest/node'

const MAIN_TIME_ZONE = 'America/Los_Angeles'
const OTHER_TIME_ZONES = ['Europe/London', 'Asia/Kolkata', 'Pacific/Auckland']
/** A time zone belongs to a process, so a pool of threads will not do. */
const IN_EVERY_PROJECT = { pool: 'forks', testTimeout: 300_000, hookTimeout: 300_000 }

/** Tests of date arithmetic, whose results must not depend on the time zone that the process is in. */
const DATE_TESTS = {
  include: [
    'packages/core/src/{time,calendar,ics,reminders,deviceCopy}/**/*.test.ts',
    'mobile/src/components/calendar/__tests__/when.test.ts',
    'test/calendar/repeats.test.ts',
  ],
  // These are about failing devices, damaged files and the order of two people's edits.
  exclude: ['**/reminderFaults.test.ts', '**/parser.property.test.ts', '**/randomUse/**'],
}

/** Enough of the core's tests to reach each of its libraries. */
const HERMES_TESTS = {
  include: [
    'packages/core/src/!(calendar|ics|watch)/**/*.test.ts',
    'packages/core/src/calendar/**/{expand,search}.test.ts',
    'packages/core/src/ics/**/{dates,file,text}.test.ts',
    'mobile/src/components/export/**/*.test.ts',
    'test/{hermes,export}/*.test.ts',
    'test/calendar/repeats.test.ts',
    'test/sync/{records,files}.test.ts',
    'test/sharing/invitations.test.ts',
  ],
  exclude: ['**/processZone.test.ts', '**/reminderFaults.test.ts'],
}

function testFilesIn(folder: string): string[] {
  return readdirSync(join(import.meta.dirname, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`
    // Jest runs test/native.
    if (entry.name === 'node_modules' || path === 'test/native') return []
    if (entry.isDirectory()) return testFilesIn(path)
    return path.endsWith('.test.ts') ? [path] : []
  })
}

function replacesModulesOrGlobals(file: string): boolean {
  return /\bvi\.(mock|doMock|resetModules|stubGlobal|stubEnv)\(/.test(
    readFileSync(join(import.meta.dirname, file), 'utf8')
  )
}

const ALL_TESTS = ['packages', 'backend', 'mobile', 'dev', 'test'].flatMap(testFilesIn)
/** Each of these needs a process to itself. The rest share processes, and so load the core and its libraries once. */
const ISOLATED_TESTS = ALL_TESTS.filter(replacesModulesOrGlobals)

/** Building the phone bundles takes longer than any other file, so it starts first. */
class ReleaseFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (moduleId.includes('/test/release/') ? 0 : 1)
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b))
  }
}

export default defineConfig({
  test: {
    maxWorkers: '100%',
    sequence: { sequencer: ReleaseFirst },
    projects: [
      { name: 'general', include: ISOLATED_TESTS },
      {
        name: MAIN_TIME_ZONE,
        env: { TZ: MAIN_TIME_ZONE },
        isolate: false,
        include: ALL_TESTS,
        exclude: [...ISOLATED_TESTS, 'test/hermes/**'],
      },
      ...OTHER_TIME_ZONES.map((name) => ({ name, env: { TZ: name }, isolate: false, ...DATE_TESTS })),
      { name: 'hermes', setupFiles: ['test/hermes/setup.ts'], ...HERMES_TESTS },
    ].map((test) => ({ test: { ...IN_EVERY_PROJECT, ...test } })),
  },
})
