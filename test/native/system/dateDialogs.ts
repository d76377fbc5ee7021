/** Android's date and time dialogs. On iOS the picker is a view in the app's own sheet. */
export function createDateDialogs() {
  let close: ((answer: object) => void) | undefined
  let openMode: string | undefined

  function answer(result: object) {
    close?.(result)
    close = openMode = undefined
  }

  const dialog = (mode: string) => ({
    open: () => new Promise((resolve) => void ([close, openMode] = [resolve, mode])),
    async dismiss() {
      const wasOpen = openMode === mode
      if (wasOpen) answer({ action: 'dismissedAction' })
      return wasOpen
    },
  })

  return {
    modules: {
      RNCDatePicker: dialog('date'),
      RNCTimePicker: dialog('time'),
      RNCMaterialDatePicker: dialog('date'),
      RNCMaterialTimePicker: dialog('time'),
    },
    dateDialog: {
      isOpen: () => openMode !== undefined,
      choose(date: Date) {
        if (!openMode) throw new Error('No date or time dialog is open')
        answer({ action: `${openMode}SetAction`, timestamp: date.getTime(), utcOffset: 0 })
      },
    },
  }
}
