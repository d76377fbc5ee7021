export type * from './cipher'
export { endOfPdf, isPdf } from './extent'
export * from './paper'
export * from './scan'
