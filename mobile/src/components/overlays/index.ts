export { showSheet, toast } from '../../stores/overlayStore'
export * from './dialogs'
