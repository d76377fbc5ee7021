import { expect, test } from 'vitest'
import { distinctTones, toneOf } from '../avatarLook'

test('six people get six colours, even with one name', () => {
  const tones = distinctTones(Array.from({ length: 7 }, () => 'Ruth'))
  expect(new Set(tones.slice(0, 6)).size).toBe(6)
  expect([tones[0], tones[6]]).toEqual([toneOf('Ruth'), toneOf('Ruth')])
})
