import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { permissionControls } from '../controls/permissions'
import { permissionState, type PermissionName, type PermissionSetting } from '../standIns/permissions'
import { Choice } from './Choice'
import { Group } from './Group'

const PERMISSIONS: [PermissionName, string][] = [
  ['notifications', 'Notifications'],
  ['calendar', 'Calendar'],
  ['camera', 'Camera'],
  ['photos', 'Photos'],
  ['contacts', 'Contacts'],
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
        <Choice
          key={name}
          label={label}
          options={SETTINGS}
          value={settings[name]}
          onChange={(setting) => permissionControls.setPermission(name, setting)}
        />
      ))}
    </Group>
  )
}
