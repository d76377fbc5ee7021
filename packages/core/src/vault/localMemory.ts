import { z } from 'zod'
import type { Vault } from './vault'

/** A map that outlives the app, encrypted. If a save fails, the map stays true and the next save tries again. */
export interface LocalMemory<Value> {
  /** Always the same map: change it in place. */
  open(): Promise<Map<string, Value>>
  /** Writes only if something changed. */
  save(): Promise<void>
}

export function localMemory<Value>(vault: Vault, name: string, valueSchema: z.ZodType<Value>): LocalMemory<Value> {
  const schema = z.array(z.tuple([z.string(), valueSchema])).catch([])
  const isClosed = (): boolean => vault.store.getState().closed
  let entries: Map<string, Value> | undefined
  let saved: string | undefined

  return {
    async open() {
      if (entries) return entries
      const stored = schema.parse(isClosed() ? [] : await vault.readLocal(name))
      saved ??= JSON.stringify(stored)
      return (entries ??= new Map(stored as [string, Value][]))
    },
    async save() {
      if (!entries || isClosed()) return
      const current = [...entries]
      const text = JSON.stringify(current)
      if (text !== saved) await vault.writeLocal(name, current)
      saved = text
    },
  }
}
