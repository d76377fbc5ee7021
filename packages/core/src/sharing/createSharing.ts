import { accept, leave, preview } from './joining'
import { throwForUser, type Online } from './online'
import { invite, remove, setRole } from './owning'
import type { Sharing } from './sharing'

export function createSharing(online: Online): Sharing {
  return {
    invite: (name, offers) => invite(online, name, offers).catch(throwForUser),
    setRole: (sectionId, shareId, role) => setRole(online, { sectionId, shareId }, role).catch(throwForUser),
    remove: (sectionId, shareIds) =>
      remove(
        online,
        shareIds.map((shareId) => ({ sectionId, shareId }))
      ).catch(throwForUser),
    removeAcross: (addresses) => remove(online, addresses).catch(throwForUser),
    leave: (sectionId) => leave(online, sectionId).catch(throwForUser),
    preview: (text) => preview(online, text).catch(throwForUser),
    accept: (text) => accept(online, text).catch(throwForUser),
  }
}
