import { afterAll, beforeAll, expect, test } from 'vitest'
import { openHost, type Host } from './host'
import { playStory } from './story'

let host: Host
beforeAll(async () => void (host = await openHost()))
afterAll(() => host.close())

test.each([1, 2, 3, 4, 6, 7, 8])('four devices lose nothing and end up agreeing (seed %i)', async (seed) => {
  expect((await playStory(host, seed)).faults).toEqual([])
})

test('the same holds for a queue of several batches', async () => {
  const { lines, faults } = await playStory(host, 5)
  expect(lines.filter((line) => line.endsWith('(a full batch): 200')).length).toBeGreaterThan(1)
  expect(faults).toEqual([])
})

test('a seed replays the same story, request for request', async () => {
  const story = await playStory(host, 9)
  expect(story.lines.length).toBeGreaterThan(150)
  expect(await playStory(host, 9)).toEqual(story)
})
