import type { ReactElement } from 'react'
import { SectionScreen } from '../../components/layout'
import { useSection } from '../../hooks/useVault'

export function ItemListScreen({ sectionId }: { sectionId: string }): ReactElement | null {
  const open = useSection(sectionId)
  return open ? <SectionScreen open={open}>{null}</SectionScreen> : null
}
