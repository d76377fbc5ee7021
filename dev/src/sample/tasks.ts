import { findKindItem, storeDue, taskProgress } from '@tendfold/core/items'
import { datedSections, entryOn, progressEdit } from '@tendfold/core/schedule'
import { DAY_MS } from '@tendfold/core/time'
import { add, type Household } from './household'

/** A weekly chore that is due today, and that two people have done in turn. */
async function addWeeklyChore(home: Household): Promise<void> {
  const { vault } = home
  const dueAt = storeDue({ day: home.day(-14), repeat: { rule: 'FREQ=WEEKLY' } })
  const id = await add(home, 'tasks', 'task', {
    title: 'Fill the pill box',
    assigneeName: 'Anna',
    status: 'open',
    dueAt,
  })
  for (const [name, offset] of Object.entries({ Sam: -14, Anna: -7 })) {
    const doneAt = home.now + offset * DAY_MS
    const held = datedSections(vault.store.getState()).find(({ section }) => section.id === home.sectionId('tasks'))
    const chore = held && findKindItem(held.content, id)
    const entry = held && chore && entryOn(held, chore, home.day(offset), doneAt)
    if (!entry) throw new Error(`The sample has no chore on ${home.day(offset)}`)
    await vault.save(entry.section.id, [progressEdit(entry, 'done', doneAt, { name })])
  }
}

export async function fillCareTasks(home: Household): Promise<void> {
  const open = [
    { title: 'Refill lisinopril', assigneeName: 'Anna', dueAt: { day: home.day(-2) } },
    {
      title: 'Pay the property tax',
      assigneeName: 'Sam',
      assigneeId: home.vault.accountId,
      dueAt: { day: home.day(9) },
      notes: 'The bill is on the hall desk.',
    },
    { title: 'Fit a grab bar in the shower' },
  ]
  for (const task of open) await add(home, 'tasks', 'task', { ...task, status: 'open' })
  await add(home, 'tasks', 'task', {
    title: 'Order hearing aid batteries',
    assigneeName: 'Anna',
    ...taskProgress(true, home.now - 3 * DAY_MS),
    doneByName: 'Anna',
  })
  await addWeeklyChore(home)
}
