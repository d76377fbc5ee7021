import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { beforeEach, expect, it, vi } from 'vitest'
import { showSheet } from '../../stores/overlayStore'
import { DateInput } from '../DateInput'
import { settings } from './fakes/localization'
import { Platform } from './fakes/reactNative'

vi.mock('react-native', async () => ({
  ...(await import('./fakes/reactNative')),
  View: 'View',
  Keyboard: { dismiss: vi.fn() },
  StyleSheet: { create: (styles) => styles },
  useColorScheme: () => 'light',
}))
vi.mock('react', () => ({ useState: (first) => [first, vi.fn()] }))
vi.mock('../../stores/overlayStore', () => ({ showSheet: vi.fn() }))
vi.mock('expo-localization', () => import('./fakes/localization'))
vi.mock('../../components/ui', () => ({
  Button: 'Button',
  Icon: 'Icon',
  InputButton: 'InputButton',
  InputFrame: 'Frame',
  Text: 'Text',
}))
vi.mock('@react-native-community/datetimepicker', () => ({
  default: 'Spinner',
  DateTimePickerAndroid: { open: vi.fn() },
}))

const form = {}

function draw(mode) {
  const frame = DateInput({ mode, value: form.value, onChange: (value) => (form.value = value) })
  return { press: frame.props.children.props.onPress }
}

const shownBy = (picker) => picker.value.toLocaleString('sv-SE', { timeZone: picker.timeZoneName })

beforeEach(() => void Object.assign(form, { value: '' }))

it.each([
  ['Pacific/Auckland', '1941-03-09T00:00Z'],
  ['America/Los_Angeles', '1941-03-09T20:00Z'],
])('picks a birth date before 1970 in %s', (zone, nextNoon) => {
  Platform.OS = 'android'
  settings.timeZone = zone
  form.value = '1941-03-08'
  draw('date').press()
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall
  expect(shownBy(dialog)).toBe('1941-03-08 12:00:00')
  expect(dialog.minimumDate.getTime()).toBeLessThan(dialog.value.getTime())
  dialog.onValueChange({}, new Date(nextNoon))
  expect(form.value).toBe('1941-03-09')
})

it('sets nothing until the Android dialog is confirmed', () => {
  Platform.OS = 'android'
  draw('date').press()
  expect(form).toEqual({ value: '' })
})

it.each(['date', 'time'])(
  'takes the %s that the iOS spinner shows on Done, and none if its sheet is closed',
  async (mode) => {
    Platform.OS = 'ios'
    settings.timeZone = 'Asia/Kathmandu'
    await draw(mode).press()
    expect(form.value).toBe('')

    let shown
    showSheet.mockImplementationOnce(
      (_title, render) =>
        new Promise((close) => {
          const { type: Spinner, props } = render(close)
          const [picker, done] = Spinner(props).props.children
          shown = shownBy(picker.props)
          done.props.onPress()
        })
    )
    await draw(mode).press()
    expect(form.value).toMatch(/^\d/)
    expect(shown).toContain(form.value)
  }
)
