import { createNavigationContainerRef, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ItemDraft, KindName, SectionKind } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'

/** Where the Medical Log opens. `day` is the day that Today shows. */
export type MedicalLogPlace = { view: 'medications' | 'today' | 'notes'; day?: Day }

/** A screen whose `profileId` or `sectionId` is no longer held closes by itself. */
export type Routes = {
  Profiles: undefined
  FamilyCalendar: undefined
  ProfileEdit: { profileId?: string }
  ProfileHub: { profileId: string }
  ProfileSearch: { profileId: string }
  EmergencySummary: { profileId: string }
  Export: { profileId: string; section?: SectionKind }
  Print: { profileId: string }
  RecentlyDeleted: { profileId: string; section?: SectionKind }
  Sections: { profileId: string; screen: SectionKind; params?: MedicalLogPlace }

  ItemDetail: { sectionId: string; itemId: string }
  ItemEdit: { sectionId: string; type: KindName; itemId?: string; prefill?: ItemDraft }
  /** `entryId` names the period or stop that is corrected. */
  DoseEdit: Routes['ItemDetail'] & {
    action: 'change' | 'stop' | 'resume' | 'correctDose' | 'correctStop' | 'refill'
    entryId?: string
  }
  TableImport: { sectionId: string }
  DoseTimes: { sectionId: string }

  Appointment: { sectionId: string; appointmentId: string; originalDate: Day }
  /**
   * `day` starts a new appointment on that day. The mode `move` changes only one occurrence's date and time, and
   * `followUp` starts a new appointment based on that occurrence.
   */
  AppointmentEdit: {
    sectionId: string
    appointmentId?: string
    originalDate?: Day
    day?: Day
    mode?: 'move' | 'followUp'
  }

  /** `tableKey` says what a new reading is of. */
  LogEntryEdit: { sectionId: string; type: 'note' | 'reading'; itemId?: string; tableKey?: string }
  ReadingTable: { sectionId: string; tableKey: string }

  CalendarImport: { sectionId: string }
  VisitNotesEdit: Routes['Appointment']
  QuestionEdit: { sectionId: string; questionId: string }

  Viewer: { sectionId: string; attachmentId: string }
  /** These two are opened through `attachments/handoff.ts`. */
  Preview: undefined
  Scan: undefined
  /** `arrival` names a file in `incomingFileStore`. */
  IncomingFile: { arrival: number }

  ProfileShare: { profileId: string }
  Share: { sectionId: string }
  /** `section` is the one that the user came from, which starts ticked. */
  /** `name` and `roles` fill in the form. `replaces` has the ids of invitations to withdraw once the new one is made. */
  Invite: {
    profileId: string
    section?: SectionKind
    name?: string
    roles?: Partial<Record<SectionKind, 'viewer' | 'editor'>>
    replaces?: string[]
  }
  /** The invitation itself is a secret, so it waits in `invitationStore`. */
  AcceptInvitation: undefined
  Notices: undefined
  WhatChanged: undefined
  /** For an appointment, `originalDate` names the visit whose own versions are listed too. */
  EarlierVersions: { sectionId: string; itemId: string; originalDate?: Day } | { profileId: string }

  Settings: undefined
  ManagePlan: undefined
  /** Once the user has a plan, the Paywall gives way to the screen `next`, or closes if there is no `next`. */
  Paywall: PaidRoute | undefined
  RecoveryCode: undefined
  ReplaceCode: undefined
  Restore: undefined
  EraseAccount: undefined
}

/** A screen that needs the plan, with its parameters. */
export type PaidRoute = ({ next: 'Share' } & Routes['Share']) | ({ next: 'Invite' } & Routes['Invite'])

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

export const navigationRef = createNavigationContainerRef<Routes>()

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>()
}
