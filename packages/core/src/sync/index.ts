export * from './engine'
export * from './serially'
