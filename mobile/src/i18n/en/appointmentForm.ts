export const appointmentForm = {
  newTitle: 'New appointment',
  editTitle: 'Edit appointment',
  titleExample: 'Such as Cardiology follow-up',
  optional: 'Optional',
  otherZone: 'Enter the date and times as they are in {{place}}, not where you are.',
  problems: {
    title: { required: 'Say what the appointment is for.' },
    day: { required: 'Choose the date.', invalid: 'Choose a date between the years 1900 and 2999.' },
    time: { required: 'Choose when it starts.', invalid: 'Choose the start time again.' },
    endDay: {
      invalid: 'Choose a date between the years 1900 and 2999.',
      endBeforeStart: 'It cannot end on a day before it starts.',
      tooLong: 'An appointment can last a year at most.',
    },
    endTime: {
      required: 'Choose when it ends, or clear the end date.',
      invalid: 'Choose the end time again.',
      endBeforeStart: 'It cannot end before it starts. If it runs overnight, choose an end date.',
    },
  },
} as const
