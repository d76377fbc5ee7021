import type { Item } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'

export interface DoseFormProps {
  /** The version that the form opened on. What others change meanwhile is merged when it saves. */
  seen: Item<'medication'>
  /** The day of doses. */
  today: Day
  /** The period or stop to correct. */
  entryId?: string
}
