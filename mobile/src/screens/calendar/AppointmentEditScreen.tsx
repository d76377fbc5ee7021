import type { ReactElement } from 'react'
import { Screen } from '../../components/layout'

export function AppointmentEditScreen(): ReactElement {
  return <Screen>{null}</Screen>
}
