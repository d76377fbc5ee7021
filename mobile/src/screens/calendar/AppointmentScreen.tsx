import type { ReactElement } from 'react'
import { Screen } from '../../components/layout'

export function AppointmentScreen(): ReactElement {
  return <Screen>{null}</Screen>
}
