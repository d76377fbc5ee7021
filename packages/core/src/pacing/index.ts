export * from './inSlices'
export * from './runEvery'
