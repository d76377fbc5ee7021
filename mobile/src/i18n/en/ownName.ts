export const ownName = {
  heading: 'You',
  label: 'Your name',
  title: 'What does your family call you?',
  why: 'People you share with see it on the rides and tasks you take, and on what you write.',
  required: 'Enter your name. A first name is enough.',
  notGiven: 'Not given yet',
} as const
