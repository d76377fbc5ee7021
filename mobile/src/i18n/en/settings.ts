export const settings = {
  title: 'Settings',
  about: 'About',
  version: 'Tendfold version {{version}}',
  reminders: {
    heading: 'Reminders',
    names: 'Show names in reminders',
    namesOff: 'Off: they name nobody and nothing, as in “Upcoming appointment”.',
    namesOn: 'Your phone’s lock screen shows the title and the relative’s name. Calendar copies show the name too.',
    usual: 'Default reminder',
    onlyMyVisits: 'Only visits that I go to or that need a ride',
    onlyMyVisitsHint: 'Other visits stay silent on this phone, unless you set your own reminders for them.',
    changes: 'Notify me of important changes',
    changesHint:
      'When someone changes a medication, moves or cancels a visit in the next week, or gives you a task or ride.',
    exact: 'Ring on time',
    exactHint: 'Allow “Alarms & reminders”, or this phone may ring late.',
  },
  copy: {
    heading: 'Your phone’s calendar',
    calendar: 'Calendar to copy to',
    noneChosen: 'None chosen',
    unavailable: 'Not available right now',
    relative: 'Copy {{name}}’s appointments',
    footnote: 'Copies are outside Tendfold’s encryption. Turning a switch off removes that relative’s copies.',
  },
} as const
