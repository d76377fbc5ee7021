export * from './notices'
export * from './replacement'
export * from './settings'
export * from './state'
