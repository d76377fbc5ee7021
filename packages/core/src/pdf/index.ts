export * from './scan'
