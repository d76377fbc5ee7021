export { showSheet, toast } from '../../stores/overlayStore'
export * from './attempt'
export * from './dialogs'
