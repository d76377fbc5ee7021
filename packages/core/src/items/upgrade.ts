import { z } from 'zod'
import { KINDS, type KindName } from './kinds'

const fieldsSchema = z.record(z.string(), z.unknown())

/**
 * A record's data in today's format. Whatever is decrypted passes through here: items, conflict copies, queued edits,
 * the journal's versions and the items in notices. Nothing is written back until someone edits it.
 */
export function upgraded(type: string, data: unknown): unknown {
  const upgrade = type in KINDS ? KINDS[type as KindName].upgrade : undefined
  const fields = upgrade && fieldsSchema.safeParse(data).data
  return fields ? upgrade(fields) : data
}
