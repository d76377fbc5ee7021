export { mergeShare } from './access'
export * from './engine'
export * from './serially'
export { listSections, onceRegistered, purge } from './zones'
