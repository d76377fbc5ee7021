export * from './content'
export * from './item'
export * from './structure'
