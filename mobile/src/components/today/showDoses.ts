import { StackActions } from '@react-navigation/native'
import type { Day } from '@tendfold/core/time'
import { navigationRef, type Routes } from '../../navigation/routes'

/** Opens one day's doses over whatever is showing, so that a half-filled form is kept. */
export function showDoses(profileId: string, day?: Day): void {
  const route: Routes['Sections'] = { profileId, screen: 'medical', params: { view: 'today', day } }
  if (navigationRef.isReady()) navigationRef.dispatch(StackActions.push('Sections', route))
}
