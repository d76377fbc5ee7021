export type * from './history'
export * from './news'
