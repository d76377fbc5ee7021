import type { Saved } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { navigationRef, type Routes } from '../../../navigation/routes'
import { toast } from '../../overlays'
import { isAppointmentShown } from '../detail/showAppointment'

interface SavedEdit extends Saved {
  outcome: string
  /** The visit that the form closes on, and the original date that it had before the edit. */
  shown: Routes['Appointment']
  formerDate: Day
}

/** Undoing a change of days takes the date on screen out of its series, so the screen goes back to the former one. */
export function useOfferUndoOfEdit(sectionId: string): (edit: SavedEdit) => void {
  const save = useSaveEdits(sectionId)
  return ({ undo, outcome, shown, formerDate }) => {
    async function takeBack(): Promise<void> {
      if ((await save(undo)) && isAppointmentShown(shown)) navigationRef.setParams({ originalDate: formerDate })
    }
    if (undo.length > 0) toast(outcome, { label: t('common.undo'), onPress: takeBack })
  }
}
