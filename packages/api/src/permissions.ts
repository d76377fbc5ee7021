import type { WireRecord } from './schemas/records'
import type { Role } from './schemas/shares'

/** A section's cover record has the section's own id. Only the owner writes it, or deletes anything. */
export function mayWrite(role: Role, sectionId: string, write: Pick<WireRecord, 'id' | 'parentId' | 'kind'>): boolean {
  if (role !== 'editor') return role === 'owner'
  return write.kind !== 'deleted' && write.id !== sectionId && write.parentId !== sectionId
}
