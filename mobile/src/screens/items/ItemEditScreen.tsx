import type { ReactElement } from 'react'
import { Screen } from '../../components/layout'

export function ItemEditScreen(): ReactElement {
  return <Screen>{null}</Screen>
}
