export * from './draft'
export * from './pattern'
export * from './repeat'
export * from './rule'
