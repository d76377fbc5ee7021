export const deviceCopy = {
  switch: 'Copy to your phone’s calendar',
  askTitle: 'Copy to your phone’s calendar?',
  warning:
    'Copies are outside Tendfold’s encryption. Anyone who can see that calendar, and the company that stores it, can read the title, time and place. Notes and attachments are never copied.',
  onlyThis: 'Only this appointment',
  allOf: 'All of {{name}}’s appointments',
  allOfHint: 'New ones too',
  confirm: 'Copy appointments',
  chooseTitle: 'Which calendar?',
  copiedTo: 'Copied to “{{calendar}}”',
  willCopyTo: 'Goes to “{{calendar}}” when you save',
  notCopied: 'Not copied yet',
  oldCopiesRemain: 'Old copies remain in your phone’s calendar until you allow access to it.',
  noCalendars: 'This phone has no calendar that takes new events. Add one in its calendar app, then try again.',
  notice: {
    title: 'Not copied to your phone’s calendar',
    strandedTitle: 'Old copies remain in your phone’s calendar',
    stranded:
      'Tendfold no longer has permission to use the calendar, so it cannot add, change or remove copies. Allow full access in Settings.',
    denied:
      'Tendfold does not have permission to use the calendar. Allow full access in Settings. Your appointments are safe here.',
    calendarMissing: 'No calendar is chosen, or the one you chose is no longer on this phone.',
    failed: 'It did not accept the latest changes, so its copies may be out of date. Your appointments are safe here.',
    choose: 'Choose a calendar',
  },
} as const
