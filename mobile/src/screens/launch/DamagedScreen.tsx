import type { ReactElement } from 'react'
import { BareScreen } from '../../components/layout'
import { attempt } from '../../components/overlays'
import { Blank, Button } from '../../components/ui'
import { t } from '../../i18n'

export function DamagedScreen({ onRebuild, onRetry }: { onRebuild(): Promise<void>; onRetry(): void }): ReactElement {
  return (
    <BareScreen>
      <Blank
        icon="download-cloud"
        tone="attention"
        title={t('launch.damagedTitle')}
        message={t('launch.damagedMessage')}
      >
        <Button label={t('launch.downloadAgain')} onPress={() => attempt(onRebuild())} />
        <Button label={t('common.tryAgain')} look="plain" onPress={onRetry} />
      </Blank>
    </BareScreen>
  )
}
