export * from './plan'
export * from './reconcile'
export { isCopied, wantedCopies } from './wanted'
export { removeForgottenCopies } from './removing'
