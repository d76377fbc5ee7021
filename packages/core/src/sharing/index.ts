export * from './createSharing'
export * from './link'
export type * from './sharing'
