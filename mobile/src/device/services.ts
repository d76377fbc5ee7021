import type { Billing } from '@tendfold/core/billing'
import type { DeviceCalendar, Notifier } from '@tendfold/core/device'
import type { PickedContact } from '@tendfold/core/items'
import type { AppActivity, CheckOutcome } from '@tendfold/core/lock'
import type { Paper, PdfCipher, Printer } from '@tendfold/core/pdf'
import type { VaultServices } from '@tendfold/core/vault'
import type { ComponentType } from 'react'

/** A plain file that a picker left in a temporary place. Call `discard` when done with it. */
export interface PickedFile {
  uri: string
  name: string
  mimeType: string
  /** Known without reading it, so that a file over the limit is refused at once. */
  sizeBytes: number
  read(): Promise<Uint8Array>
  discard(): Promise<void>
}

/** An empty list means that the user cancelled. */
export type PickResult = PickedFile[] | 'denied'

export interface Pickers {
  camera(): Promise<PickResult>
  photoLibrary(): Promise<PickResult>
  files(): Promise<PickedFile[]>
  /** A photo taken just before Android closed the app behind the camera. */
  interruptedPhotos(): Promise<PickedFile[]>
  /** A file that another app opened in this one, by its `file:` or `content:` link. Rejects any other address. */
  openedFile(url: string): Promise<PickedFile>
}

export interface AddressBook {
  /** Opens the system's picker, and reads only the contact that is chosen. Undefined if the user cancelled. */
  pick(): Promise<PickedContact | 'denied' | undefined>
}

export interface Jpeg {
  bytes: Uint8Array
  width: number
  height: number
}

export interface JpegOptions {
  /** The longer side, in pixels. A smaller picture is not enlarged. */
  maxSide: number
  /** From 0 to 1. */
  quality: number
  /** Clockwise, after the picture is set upright. */
  quarterTurns?: number
}

export interface Images {
  /** Encodes a picture anew: upright, and with none of its tags. Rejects what is not a picture. */
  toJpeg(uri: string, options: JpegOptions): Promise<Jpeg>
}

export interface PlainFile {
  name: string
  mimeType: string
  bytes: Uint8Array
}

/** Android never tells whether the user sent anything. */
export type ShareOutcome = 'sent' | 'cancelled' | 'unknown'

/** Hands things to other apps. Temporary files are deleted after use, and swept at launch. */
export interface Outside {
  viewFile(file: PlainFile): Promise<void>
  /** Opens the system's share sheet with a file. Neither system tells whether it was sent. */
  shareFile(file: PlainFile): Promise<void>
  /** Opens the system's share sheet with a message. */
  shareText(message: string): Promise<ShareOutcome>
  /** Opens the system's print dialog with a page, and writes no file. Closing the dialog is not a failure. */
  print(html: string, paper: Paper): Promise<void>
  /** A `tel:`, `sms:`, `mailto:`, `http:` or `https:` address. Rejects if no app takes it. */
  openUrl(url: string): Promise<void>
  openMaps(place: string): Promise<void>
  /** This app's page in the system's settings. */
  openSettings(): Promise<void>
}

export interface Links {
  /** Tells of the link that launched the app and of each later one, whole and unparsed. Returns how to stop. */
  onOpen(listener: (url: string) => void): () => void
}

export interface Clipboard {
  /** Copies text marked as sensitive, for this phone only. The phone clears it in time, even if the app is closed. */
  copySecret(text: string, lifetimeMs: number): Promise<void>
}

/** Face ID, a fingerprint or the passcode. */
export interface DeviceCheck {
  /** False on a phone with no passcode. */
  isAvailable(): Promise<boolean>
  /**
   * Shows the system's prompt, under which the app is `inactive` or, on Android, may be in the `background`. The answer
   * can come before it is active again. Calls must not overlap, so screens go through the lock's `check`.
   */
  verify(reason: string): Promise<CheckOutcome>
}

/** For what the app's own lock screen cannot cover. */
export interface ScreenPrivacy {
  /** Hides the app's picture in the app switcher. On Android that also stops screenshots, and needs a window. */
  setHidden(hidden: boolean): Promise<void>
  /** Closes a date or time dialog that the system draws above the app. Never rejects. */
  closeDialogs(): Promise<void>
}

export interface Lifecycle {
  current(): AppActivity
  /** Milliseconds on a clock that nobody can set. It may stop while the phone sleeps. */
  timeAwake(): number
  /** Returns how to stop listening. */
  onChange(listener: (activity: AppActivity) => void): () => void
  /** Runs now and then while the app is closed, or never. Call it as the bundle loads: no screen may ever mount. */
  runInBackground(task: () => Promise<void>): void
  /** The first screen is drawn, so the splash can go. */
  ready(): void
}

export interface Region {
  /** BCP 47. */
  locale: string
  /** The phone's region setting, such as `US`, which need not be its language's. */
  country?: string
  uses24HourClock: boolean
  /** 0 is Sunday. */
  firstWeekday: number
}

/** The bare control: its label, error and "clear" button belong to the form. */
export interface DateInputProps {
  mode: 'date' | 'time'
  /** `YYYY-MM-DD` or `HH:mm`, in no time zone. Empty when not set. */
  value: string
  /** What the picker first shows while there is no value. Without it, the present. */
  opensAt?: string
  /** The value as the app words it, or a prompt when it is empty. */
  displayText: string
  accessibilityLabel: string
  invalid: boolean
  onChange(value: string): void
}

/** Everything that touches the device. Each entry point hands in its own. */
export interface Services extends VaultServices {
  notifier: Notifier
  deviceCalendar: DeviceCalendar
  addressBook: AddressBook
  pickers: Pickers
  images: Images
  outside: Outside
  printer: Printer
  /** Only an export needs this cipher, so a launch does not load it. */
  loadPdfCipher(): Promise<PdfCipher>
  links: Links
  clipboard: Clipboard
  deviceCheck: DeviceCheck
  screenPrivacy: ScreenPrivacy
  lifecycle: Lifecycle
  /** Without it, nothing can be bought. */
  billing?: Billing
  region(): Region
  /** Deletes every temporary file, and the pictures that the system holds in memory for the app. */
  clearTemporary(): Promise<void>
  DateInput: ComponentType<DateInputProps>
}
