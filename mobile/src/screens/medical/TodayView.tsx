import type { Day } from '@tendfold/core/time'
import type { ReactElement, ReactNode } from 'react'
import { Page } from '../../components/layout'
import { SectionScreen } from '../../components/sections/SectionScreen'
import type { OpenSection } from '../../hooks/useVault'

export function TodayView({ open, top }: { open: OpenSection; top: ReactNode; opensOn?: Day }): ReactElement {
  return (
    <SectionScreen open={open}>
      <Page pullToSync>{top}</Page>
    </SectionScreen>
  )
}
