import { expect, test } from 'vitest'
import { distinctTones, initialOf, toneOf } from '../avatarLook'

test('an initial is the first letter, in any script', () => {
  const names = ['Dr. ann', '“Nana”', '👵🏽 Oma', 'E\u0301mile', '王秀英', 'فاطمة', '❤️']
  expect(names.map(initialOf)).toEqual(['A', 'N', 'O', 'É', '王', 'ف', undefined])
})

test('six people get six colors, even with one name', () => {
  const tones = distinctTones(Array.from({ length: 7 }, () => 'Ruth'))
  expect(new Set(tones.slice(0, 6)).size).toBe(6)
  expect([tones[0], tones[6]]).toEqual([toneOf('Ruth'), toneOf('Ruth')])
})
