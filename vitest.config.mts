import { configDefaults, defineConfig } from 'vitest/config'

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland']
const CALENDAR_TESTS = [
  'test/{calendar,ics}/**/*.test.ts',
  'packages/core/src/{time,calendar,ics,reminders,deviceCopy}/**/*.test.ts',
]
/** The core's own tests, and enough others to reach each of its libraries. */
const HERMES_TESTS = [
  'test/hermes/*.test.ts',
  'packages/core/src/**/*.test.ts',
  'test/calendar/{expand,repeats,reminders,deviceCopy,search}.test.ts',
  'test/ics/{dates,file}.test.ts',
  'test/sync/{records,files}.test.ts',
  'test/sharing/invitations.test.ts',
  'test/attachments/scan.test.ts',
  'test/export/*.test.ts',
]

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'general',
          include: ['{packages,backend,mobile,dev,test}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...CALENDAR_TESTS, 'test/hermes/**'],
        },
      },
      { extends: true, test: { name: 'hermes', include: HERMES_TESTS, setupFiles: ['test/hermes/setup.ts'] } },
      ...ZONES.map((zone) => ({
        extends: true as const,
        // A zone belongs to a process, so threads will not do.
        test: { name: zone, include: CALENDAR_TESTS, pool: 'forks', env: { TZ: zone } },
      })),
    ],
  },
})
