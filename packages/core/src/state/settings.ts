import { z } from 'zod'
import { replacementSchema } from './replacement'

/** What one person chose on one phone. Stored encrypted, and never synced. */
export const settingsSchema = z.looseObject({
  ownName: z.string().default(''),
  /** The names of those whose invitations this phone accepted, by account id. */
  inviterNames: z.record(z.string(), z.string()).optional(),
  /** True once the user has said that they saved the recovery code, or has typed it on this phone. */
  recoveryCodeSaved: z.boolean().default(false),
  /** True from restoring an account onto this phone until its first download has ended. */
  restoring: z.boolean().default(false),
  /** Set by restoring from a code, until the user has said whether their old phone was stolen. */
  offersReplacement: z.boolean().optional(),
  replacement: replacementSchema.optional(),
  lockEnabled: z.boolean().default(false),
  /** How long the app may be away before it locks. */
  lockTimeoutSec: z.int().min(0).default(60),
  namesInReminders: z.boolean().default(false),
  /** Whether a background sync may show a notification for other people's urgent changes. */
  changeAlerts: z.boolean().default(true),
  defaultReminderMin: z.int().default(60),
  /** Whether visits ring only if this person goes to them or they still need a ride. */
  onlyMyVisits: z.boolean().default(false),
  /** This person's own offsets by item id, in place of the usual ones. An empty list mutes it. */
  ownReminders: z.record(z.string(), z.array(z.int())).default({}),
  /**
   * The app suggests allowing reminders, and exact alarms, once each. After that the user finds them in the Calendar
   * and in Settings.
   */
  remindersOffered: z.boolean().default(false),
  exactAlarmsOffered: z.boolean().default(false),
  /** The links of invitations made on this phone, by share id, so that one can be sent again. */
  invitations: z.record(z.string(), z.object({ link: z.string(), sent: z.boolean() })).default({}),
  /** The device calendar to copy to. */
  calendarId: z.string().nullable().default(null),
  /** Whether to copy, by profile id. */
  copyRelatives: z.record(z.string(), z.boolean()).default({}),
  /** Overrides `copyRelatives`, by appointment id. */
  copyAppointments: z.record(z.string(), z.boolean()).default({}),
})
export type Settings = z.infer<typeof settingsSchema>
