import { ItemRow } from '../../items'
import type { KindView } from '../kindView'

export const billView: KindView<'bill'> = { Row: ItemRow }
