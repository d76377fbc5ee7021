export * from './parts'
export * from './rule'
