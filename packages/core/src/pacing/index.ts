export * from './inSlices'
export * from './runEvery'
export * from './serially'
export * from './together'
