import type { Permission } from '@tendfold/core/device'
import { phoneState } from './phoneStorage'

export type PermissionName = 'notifications' | 'calendar' | 'camera' | 'photos' | 'contacts'

/** `allowOnAsk` and `denyOnAsk` mean that the app has not asked yet, and say how the prompt will be answered. */
export type PermissionSetting = 'allowOnAsk' | 'denyOnAsk' | 'granted' | 'denied'

export const permissionState = phoneState<Record<PermissionName, PermissionSetting>>('permissions', {
  notifications: 'allowOnAsk',
  calendar: 'allowOnAsk',
  camera: 'allowOnAsk',
  photos: 'allowOnAsk',
  contacts: 'allowOnAsk',
})

export function currentPermission(name: PermissionName): Permission {
  const setting = permissionState.getState()[name]
  return setting === 'granted' || setting === 'denied' ? setting : 'undetermined'
}

export function askPermission(name: PermissionName): Permission {
  const setting = permissionState.getState()[name]
  const answer = setting === 'allowOnAsk' || setting === 'granted' ? 'granted' : 'denied'
  permissionState.setState({ [name]: answer })
  return answer
}
