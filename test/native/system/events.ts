/** Sends an event from the native side to React Native's JavaScript. */
export type Emit = (event: string, detail?: unknown) => void

/** What `NativeEventEmitter` asks of every module that sends events. */
export const sendsEvents = { addListener() {}, removeListeners() {} }
