import { expect, it, vi } from 'vitest'
import { keyStore } from '../keyStore'

const phone = { state: 'unlocked', entries: new Map() }

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: ['unlocked', 'locked'],
  setItemAsync: async (name, value, { keychainAccessible = ['unlocked'] } = {}) =>
    void phone.entries.set(name, { value, keychainAccessible }),
  deleteItemAsync: async (name) => void phone.entries.delete(name),
  async getItemAsync(name) {
    const entry = phone.entries.get(name)
    if (entry && !entry.keychainAccessible.includes(phone.state)) throw new Error('User interaction is not allowed')
    return entry?.value ?? null
  },
}))

it('reads a key behind the lock screen, and never calls an unreadable one absent', async () => {
  await keyStore.set('root', 'secret')
  phone.state = 'locked'
  expect(await keyStore.get('root')).toBe('secret')
  phone.state = 'restarted'
  await expect(keyStore.get('root')).rejects.toThrow('not allowed')
  await keyStore.remove('root')
  expect(await keyStore.get('root')).toBeNull()
})
