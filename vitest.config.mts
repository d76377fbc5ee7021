import { configDefaults, defineConfig } from 'vitest/config'

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland']
const CALENDAR_TESTS = [
  'test/{calendar,ics}/**/*.test.ts',
  'packages/core/src/{time,calendar,ics,reminders,deviceCopy}/**/*.test.ts',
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
          exclude: [...configDefaults.exclude, ...CALENDAR_TESTS],
        },
      },
      ...ZONES.map((zone) => ({
        extends: true as const,
        // A zone belongs to a process, so threads will not do.
        test: { name: zone, include: CALENDAR_TESTS, pool: 'forks', env: { TZ: zone } },
      })),
    ],
  },
})
