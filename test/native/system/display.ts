export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

const frame = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height }
const insets = { top: 47, right: 0, bottom: 34, left: 0 }

export const displayModules = {
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: WINDOW, screen: WINDOW } }) },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: { frame, insets } }) },
}
