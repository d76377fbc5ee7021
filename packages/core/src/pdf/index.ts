export * from './paper'
export * from './scan'
