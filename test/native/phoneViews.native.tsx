// What React Native's views need on a phone, and a browser cannot show.
import { expect, it, jest } from '@jest/globals'
import { launch, platform, type App } from './launch'
import { addRelative, saveForm } from './steps'

const KEYBOARD_HEIGHT = 336

async function launchIn(section: string) {
  const app = await launch()
  await addRelative(app)
  await app.tap(new RegExp(section))
  // Imported after the launch, so that it is the copy that the app runs on.
  return { app, ReactNative: jest.requireActual<typeof import('react-native')>('react-native') }
}

const viewsWhere = (app: App, test: (props) => unknown) =>
  app.screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && !!test(props))

it('hides the screens under a sheet without moving them, and takes the screen reader to its title', async () => {
  const { app, ReactNative } = await launchIn('Medical Log')
  const movable = () => viewsWhere(app, (props) => 'inert' in props && props.collapsable !== false)
  expect(movable()).toHaveLength(0)
  await app.tap(/^Add an? /)

  const { sendAccessibilityEvent } = jest.mocked(ReactNative.AccessibilityInfo)
  await app.until(() => expect(sendAccessibilityEvent).toHaveBeenCalledTimes(1))
  const [sheet] = viewsWhere(app, (props) => props.accessibilityViewIsModal)
  const [title, event] = sendAccessibilityEvent.mock.lastCall!
  expect([title.props.children, event]).toEqual([sheet.props['aria-label'], 'focus'])
  expect(viewsWhere(app, (props) => props.inert)).toHaveLength(1)
  expect(movable()).toHaveLength(0)
})

it('names a menu, opens a phone number on digits, and speaks an error', async () => {
  const { app, ReactNative } = await launchIn('Directory')
  await app.tap(/^Add an? /)
  const phone = await app.findLabelled('Phone')
  expect(phone.props.keyboardType).toBe({ ios: 'numbers-and-punctuation', android: 'phone-pad' }[platform])
  const labelProp = { ios: 'aria-label', android: 'accessibilityLabel' }[platform]
  expect(app.screen.UNSAFE_queryAllByProps({ [labelProp]: 'Category' })).not.toHaveLength(0)

  const { AccessibilityInfo } = ReactNative
  const queued = jest.fn()
  AccessibilityInfo.announceForAccessibilityWithOptions = queued
  await app.tap('Save')
  const spoken = platform === 'ios' ? queued : jest.mocked(AccessibilityInfo.announceForAccessibility)
  await app.until(() => expect(spoken).toHaveBeenCalled())
  await app.see(spoken.mock.lastCall![0])
})

it('keeps a sheet above a keyboard that Android had open before it', async () => {
  const { app, ReactNative } = await launchIn('Medical Log')
  await app.find(/^Add an? /)
  app.system.showKeyboard()
  await app.tap(/^Add an? /)
  const close = await app.find('Close')
  app.fireEvent(close, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } })

  // iOS reports the keyboard again for each field that takes the focus, so it needs no spacer.
  const spacers = () => viewsWhere(app, (props) => props.style?.height === KEYBOARD_HEIGHT).length
  await app.until(() => expect(spacers()).toBe(platform === 'android' ? 1 : 0))
  ReactNative.DeviceEventEmitter.emit('keyboardDidHide')
  await app.until(() => expect(spacers()).toBe(0))
})

it('keeps a notice unspoken until the app is unlocked', async () => {
  await launch({ activity: 'background' })
  const { AccessibilityInfo } = jest.requireActual('react-native')
  const { createElement } = jest.requireActual('react')
  const { render } = jest.requireActual('@testing-library/react-native/pure')
  const { Callout } = jest.requireActual('../../mobile/src/components/ui')
  const { LockContext } = jest.requireActual('../../mobile/src/hooks/useLock')
  const spoken: string[] = []
  const speak = (words: string) => void spoken.push(words)
  Object.assign(AccessibilityInfo, { announceForAccessibility: speak, announceForAccessibilityWithOptions: speak })
  const whenOpen = jest.fn()

  render(createElement(LockContext, { value: { whenOpen } }, createElement(Callout, { message: 'Not saved' })))
  expect(spoken).toEqual([])
  whenOpen.mock.lastCall![0]()
  expect(spoken).toEqual(['Not saved'])
})

it('puts a task’s button under its title on a small phone with large text', async () => {
  const { app, ReactNative } = await launchIn('Care Tasks')
  await app.tap(/^Add an? /)
  await app.type('Title', 'Call 212-555-0142')
  await saveForm(app)
  await app.tap('Back')

  function directionBetweenTitleAndButton() {
    const button = app.screen.getByText('I’ll do it')
    let shared = app.screen.getByText(/^Call 212/)
    while (shared.findAll((view) => view === button).length === 0) shared = shared.parent!
    return ReactNative.StyleSheet.flatten(shared.props.style)?.flexDirection ?? 'column'
  }
  await app.until(() => expect(directionBetweenTitleAndButton()).toBe('row'))
  ReactNative.Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } })
  await app.until(() => expect(directionBetweenTitleAndButton()).toBe('column'))
  await app.see('Call 212-\u2060555-\u20600142')
})

it('follows a change of the phone’s time zone and first weekday on screens that are already open', async () => {
  const { app } = await launchIn('Care Tasks')
  await app.tap('Add a task')
  await app.type('Title', 'Pay the rent')
  await saveForm(app)
  const lastChanged = () => app.screen.getByText(/^Last changed/).props.children
  const atHome = lastChanged()
  app.native.region.timeZone = 'Pacific/Chatham'
  await app.until(() => expect(lastChanged()).not.toBe(atHome))

  await app.tap('Back')
  await app.tap('Calendar', 'tab')
  await app.tap('Month', 'radio')
  const initials = () => app.screen.queryAllByText(/^[MTWFS]$/, { includeHiddenElements: true })
  const week = () =>
    initials()
      .map(({ props }) => props.children)
      .join('')
  await app.until(() => expect(week()).toBe('SMTWTFS'))
  app.native.region.firstWeekday = 2
  await app.until(() => expect(week()).toBe('MTWTFSS'))
})
