import { readFile } from 'node:fs/promises'
import { expect, it } from 'vitest'
import { API_PAGE_PATH, renderApiPage } from '../apiPage/page'

it('keeps docs/api.md in step with the routes', async () => {
  expect(await readFile(API_PAGE_PATH, 'utf8'), 'Run `npm run docs:api`').toBe(await renderApiPage())
})
