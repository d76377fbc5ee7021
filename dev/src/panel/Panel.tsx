import type { ReactElement } from 'react'
import { AppGroup } from './AppGroup'
import { CalendarGroup } from './CalendarGroup'
import { ClockGroup } from './ClockGroup'
import { InvitationsGroup } from './InvitationsGroup'
import { DeviceCheckGroup } from './DeviceCheckGroup'
import { OutsideGroup } from './OutsideGroup'
import { PermissionsGroup } from './PermissionsGroup'
import { PhoneGroup } from './PhoneGroup'
import { RemindersGroup } from './RemindersGroup'
import { StoreGroup } from './StoreGroup'
import './panel.css'

export function Panel(): ReactElement {
  return (
    <aside className="panel" aria-label="Dev panel">
      <div className="panel-columns">
        <AppGroup />
        <ClockGroup />
        <RemindersGroup />
        <PermissionsGroup />
        <DeviceCheckGroup />
        <CalendarGroup />
        <InvitationsGroup />
        <OutsideGroup />
        <StoreGroup />
        <PhoneGroup />
      </div>
    </aside>
  )
}
