import type { ReactElement } from 'react'
import { Screen } from '../../components/layout'

export function ItemDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>
}
