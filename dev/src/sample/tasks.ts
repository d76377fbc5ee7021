import { taskProgress } from '@tendfold/core/items'
import { DAY_MS } from '@tendfold/core/time'
import { add, type Household } from './household'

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
}
