import { internal, optional } from '../fields'

/** Who is responsible for an item. */
export const assigneeFields = {
  assigneeName: optional('name'),
  /** The account of someone who took it in their own name. */
  assigneeId: internal,
}

type Assignee = { assigneeName?: string; assigneeId?: string }

/** Another name is another person, unless the form has said whose it is. */
export function reviseAssignee(before: Assignee | undefined, after: Assignee): Assignee {
  const isRenamed = before && before.assigneeName !== after.assigneeName && before.assigneeId === after.assigneeId
  return isRenamed ? { assigneeId: undefined } : {}
}
