export * from './notices'
export * from './settings'
export * from './state'
