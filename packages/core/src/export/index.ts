export * from './appointments'
export * from './exportPdf'
export * from './password'
export type * from './report'
