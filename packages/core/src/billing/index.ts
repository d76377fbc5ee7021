export type * from './billing'
export * from './entitlement'
export * from './plan'
