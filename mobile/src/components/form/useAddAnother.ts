import { useState } from 'react'
import { t } from '../../i18n'
import { toast } from '../overlays'

/** For "Save and add another". Give the form `savedCount` as its key, so that each save starts a blank one. */
export function useAddAnother(): { savedCount: number; addAnother(): void } {
  const [savedCount, setSavedCount] = useState(0)
  function addAnother(): void {
    toast(t('form.savedAndReady'))
    setSavedCount(savedCount + 1)
  }
  return { savedCount, addAnother }
}
