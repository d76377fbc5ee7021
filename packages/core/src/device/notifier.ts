/** `undetermined` means that asking would show the system's prompt. */
export type Permission = 'granted' | 'denied' | 'undetermined'

export interface ScheduledReminder {
  id: string
  /** Milliseconds since 1970. */
  at: number
  title: string
}

/** Local notifications. The system keeps ids and titles in the clear, and iOS keeps 64 at most. */
export interface Notifier {
  /** Replaces any reminder with this id. A time that is past, or under 5 seconds away, rings at once. */
  schedule(id: string, at: number, title: string): Promise<void>
  /** Leaves a reminder that has already rung: see `dismiss`. */
  cancel(id: string): Promise<void>
  scheduled(): Promise<ScheduledReminder[]>
  /** The ids of reminders that have rung and still show. */
  delivered(): Promise<string[]>
  dismiss(id: string): Promise<void>
  permission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  /** Also reports the tap that started the app. Returns how to stop listening. */
  onOpen(listener: (id: string) => void): () => void
  /** When the phone last started. Present where reminders that fall due while it is off are dropped, as on Android. */
  switchedOnAt?: () => number
  /** Present where ringing on time needs a system setting that the app cannot read, as on Android. */
  openExactAlarmSettings?: () => Promise<void>
}
