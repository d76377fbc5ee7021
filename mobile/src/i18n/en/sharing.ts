export const invitation = { have: 'I have an invitation' } as const
