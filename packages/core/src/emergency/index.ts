export * from './frontDesk'
export * from './summary'
export { isPaper } from './titles'
