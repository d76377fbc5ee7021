export const medicalLog = {
  show: 'Part of the Medical Log',
  views: { medications: 'Medications', today: 'Today', notes: 'Notes' },
} as const
