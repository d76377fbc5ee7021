import { taskProgress, type Item } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { askNameIfShared, useOwnName } from '../../../hooks/useOwnName'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { usePhoneZone } from '../../../hooks/usePhoneSettings'
import { useServices } from '../../../hooks/useServices'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { wordInstant } from '../../items/describe'
import { useWordAuthor } from '../../items/useWordAuthor'

interface Task {
  /** In words. Absent while the task is open. */
  done?: { by: string; when?: string }
  setDone(done: boolean): Promise<void>
  take(): Promise<void>
}

export function useTask(item: Item<'task'>): Task {
  const vault = useVault()
  const { accountId, store } = vault
  const { clock } = useServices()
  const phoneZone = usePhoneZone()
  const wordAuthor = useWordAuthor()
  const ownName = useOwnName()
  const save = useSaveEdits(item.sectionId)
  const { status, doneAt, doneById, doneByName } = item.data
  const describeDone = (): Task['done'] => ({
    by: t('tasks.doneBy', { who: wordAuthor({ accountId: doneById, name: doneByName }) }),
    when: doneAt === undefined ? undefined : wordInstant(doneAt, phoneZone),
  })
  return {
    done: status === 'done' ? describeDone() : undefined,
    async setDone(done) {
      // The others would otherwise read "Done by someone else".
      if (done && !(await askNameIfShared(vault, item.sectionId))) return
      const progress = taskProgress(done, clock.now(), { accountId, name: store.getState().settings.ownName })
      await save([change(item, progress)], t(done ? 'tasks.finished' : 'tasks.reopened'))
    },
    async take() {
      const assigneeName = await ownName()
      if (assigneeName) await save([change(item, { assigneeName, assigneeId: accountId })], t('tasks.taken'))
    },
  }
}
