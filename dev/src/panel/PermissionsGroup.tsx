import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { permissionControls } from '../controls/permissions'
import { permissionState, type PermissionName, type PermissionSetting } from '../standIns/permissions'
import { Group } from './Group'

const PERMISSIONS: [PermissionName, string][] = [
  ['notifications', 'Notifications'],
  ['calendar', 'Calendar'],
  ['camera', 'Camera'],
  ['photos', 'Photos'],
]

const SETTINGS: Record<PermissionSetting, string> = {
  allowOnAsk: 'Allow when asked',
  denyOnAsk: 'Deny when asked',
  granted: 'Allowed',
  denied: 'Denied',
}

export function PermissionsGroup(): ReactElement {
  const settings = useStore(permissionState)

  return (
    <Group title="Permissions">
      {PERMISSIONS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={({ target }) => permissionControls.setPermission(name, target.value as PermissionSetting)}
          >
            {Object.entries(SETTINGS).map(([setting, text]) => (
              <option key={setting} value={setting}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
    </Group>
  )
}
