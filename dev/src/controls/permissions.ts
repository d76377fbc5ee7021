import {
  currentPermission,
  permissionState,
  type PermissionName,
  type PermissionSetting,
} from '../standIns/permissions'
import { whileAway } from './app'

export const permissionControls = {
  permission: currentPermission,
  setPermission(name: PermissionName, setting: PermissionSetting): void {
    whileAway(() => permissionState.setState({ [name]: setting }))
  },
}
