export * from './HaveInvitationButton'
