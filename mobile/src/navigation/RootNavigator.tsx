import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useOpenIncomingFiles } from '../components/attachments/useOpenIncomingFiles'
import { useContestedRideAlert } from '../components/calendar/detail/useContestedRideAlert'
import { useOfferReminders } from '../components/reminders/useOfferReminders'
import { useOpenTappedReminder } from '../components/reminders/useOpenTappedReminder'
import { useAskMissingName } from '../components/sharing/useAskMissingName'
import { useOpenInvitationLink } from '../components/sharing/useOpenInvitationLink'
import { useAnnounceNotices } from '../components/sync/useAnnounceNotices'
import { useDoubleDoseAlert } from '../components/today/useDoubleDoseAlert'
import { useColors, type Colors } from '../constants/theme'
import { EraseAccountScreen } from '../screens/account/EraseAccountScreen'
import { RecoveryCodeScreen } from '../screens/account/RecoveryCodeScreen'
import { ReplaceCodeScreen } from '../screens/account/ReplaceCodeScreen'
import { RestoreScreen } from '../screens/account/RestoreScreen'
import { PreviewScreen } from '../screens/attachments/PreviewScreen'
import { ScanScreen } from '../screens/attachments/ScanScreen'
import { ViewerScreen } from '../screens/attachments/ViewerScreen'
import { AppointmentEditScreen } from '../screens/calendar/AppointmentEditScreen'
import { AppointmentScreen } from '../screens/calendar/AppointmentScreen'
import { ImportScreen } from '../screens/calendar/ImportScreen'
import { QuestionEditScreen } from '../screens/calendar/QuestionEditScreen'
import { VisitNotesEditScreen } from '../screens/calendar/VisitNotesEditScreen'
import { ExportScreen } from '../screens/export/ExportScreen'
import { PrintScreen } from '../screens/export/PrintScreen'
import { EarlierVersionsScreen } from '../screens/history/EarlierVersionsScreen'
import { WhatChangedScreen } from '../screens/history/WhatChangedScreen'
import { FamilyCalendarScreen } from '../screens/home/FamilyCalendarScreen'
import { ProfilesScreen } from '../screens/home/ProfilesScreen'
import { IncomingFileScreen } from '../screens/incoming/IncomingFileScreen'
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen'
import { ItemEditScreen } from '../screens/items/ItemEditScreen'
import { TableImportScreen } from '../screens/items/TableImportScreen'
import { DoseEditScreen } from '../screens/medical/dosing/DoseEditScreen'
import { DoseTimesScreen } from '../screens/medical/dosing/DoseTimesScreen'
import { LogEntryEditScreen } from '../screens/medical/LogEntryEditScreen'
import { ReadingTableScreen } from '../screens/medical/ReadingTableScreen'
import { ManagePlanScreen } from '../screens/plan/ManagePlanScreen'
import { PaywallScreen } from '../screens/plan/PaywallScreen'
import { EmergencySummaryScreen } from '../screens/profile/EmergencySummaryScreen'
import { ProfileEditScreen } from '../screens/profile/ProfileEditScreen'
import { ProfileHubScreen } from '../screens/profile/ProfileHubScreen'
import { ProfileSearchScreen } from '../screens/profile/ProfileSearchScreen'
import { RecentlyDeletedScreen } from '../screens/profile/RecentlyDeletedScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { AcceptInvitationScreen } from '../screens/sharing/AcceptInvitationScreen'
import { InviteScreen } from '../screens/sharing/InviteScreen'
import { NoticesScreen } from '../screens/sharing/NoticesScreen'
import { ProfileShareScreen } from '../screens/sharing/ProfileShareScreen'
import { ShareScreen } from '../screens/sharing/ShareScreen'
import { navigationRef, type Routes } from './routes'
import { SectionTabs } from './SectionTabs'
import { useCloseGoneScreens } from './useCloseGoneScreens'

const Stack = createNativeStackNavigator<Routes>()

function themeOf({ primary, ground, surface, title, border, danger }: Colors): Theme {
  return {
    ...DefaultTheme,
    colors: { primary, background: ground, card: surface, text: title, border, notification: danger },
  }
}

export function RootNavigator(): ReactElement {
  const colors = useColors()
  const theme = themeOf(colors)
  useCloseGoneScreens()
  useAnnounceNotices()
  useOpenInvitationLink()
  useOpenIncomingFiles()
  useOpenTappedReminder()
  useOfferReminders()
  useAskMissingName()
  useContestedRideAlert()
  useDoubleDoseAlert()
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      {/* With `getComponent`, a screen's code runs when it is first opened, and not at launch. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <Stack.Screen name="FamilyCalendar" getComponent={() => FamilyCalendarScreen} />
        <Stack.Screen name="ProfileHub" getComponent={() => ProfileHubScreen} />
        <Stack.Screen name="ProfileSearch" getComponent={() => ProfileSearchScreen} />
        <Stack.Screen name="EmergencySummary" getComponent={() => EmergencySummaryScreen} />
        <Stack.Screen name="Print" getComponent={() => PrintScreen} />
        <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
        <Stack.Screen name="Sections" getComponent={() => SectionTabs} />
        <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
        <Stack.Screen name="Appointment" getComponent={() => AppointmentScreen} />
        <Stack.Screen name="IncomingFile" getComponent={() => IncomingFileScreen} />
        <Stack.Screen name="ReadingTable" getComponent={() => ReadingTableScreen} />
        <Stack.Screen name="TableImport" getComponent={() => TableImportScreen} />
        <Stack.Screen name="CalendarImport" getComponent={() => ImportScreen} />
        {/* A swipe here moves the picture, and must not close it. */}
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="Viewer" getComponent={() => ViewerScreen} />
          <Stack.Screen name="Preview" getComponent={() => PreviewScreen} />
        </Stack.Group>
        <Stack.Screen name="ProfileShare" getComponent={() => ProfileShareScreen} />
        <Stack.Screen name="Share" getComponent={() => ShareScreen} />
        <Stack.Screen name="AcceptInvitation" getComponent={() => AcceptInvitationScreen} />
        <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
        <Stack.Screen name="WhatChanged" getComponent={() => WhatChangedScreen} />
        <Stack.Screen name="EarlierVersions" getComponent={() => EarlierVersionsScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="ManagePlan" getComponent={() => ManagePlanScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="RecoveryCode" getComponent={() => RecoveryCodeScreen} />
        <Stack.Screen name="ReplaceCode" getComponent={() => ReplaceCodeScreen} />
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        <Stack.Screen name="EraseAccount" getComponent={() => EraseAccountScreen} />
        {/* Forms rise like modals but stay in the stack: iOS would draw a true modal over our own sheets. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="ProfileEdit" getComponent={() => ProfileEditScreen} />
          <Stack.Screen name="ItemEdit" getComponent={() => ItemEditScreen} />
          <Stack.Screen name="DoseEdit" getComponent={() => DoseEditScreen} />
          <Stack.Screen name="DoseTimes" getComponent={() => DoseTimesScreen} />
          <Stack.Screen name="AppointmentEdit" getComponent={() => AppointmentEditScreen} />
          <Stack.Screen name="VisitNotesEdit" getComponent={() => VisitNotesEditScreen} />
          <Stack.Screen name="LogEntryEdit" getComponent={() => LogEntryEditScreen} />
          <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
          <Stack.Screen name="QuestionEdit" getComponent={() => QuestionEditScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
