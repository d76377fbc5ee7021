export const settings = {
  title: 'Settings',
  about: 'About',
} as const
