import { checkPassword, MIN_PASSWORD_CHARACTERS } from '@tendfold/core/export'
import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { FormScreen, type FormProblems } from '../form'
import { Button, Card, Loading, Text } from '../ui'
import { ExportFields } from './ExportFields'
import type { ExportChoices, FinishedExport } from './makeExport'
import { useExport } from './useExport'

interface ExportFormProps {
  relative: Relative
  /** The section that starts out chosen. Without it, all sections do. */
  section?: SectionKind
  onFinished(finished: FinishedExport): void
}

function validate({ sections, password, repeated }: ExportChoices): FormProblems<ExportChoices> {
  const problems = checkPassword(password, repeated)
  return {
    sections: sections.length === 0 ? t('exporting.problems.noSection') : undefined,
    password: problems.password && t(`exporting.problems.${problems.password}`, { least: MIN_PASSWORD_CHARACTERS }),
    repeated: problems.repeated && t('exporting.problems.different'),
  }
}

export function ExportForm({ relative, section, onFinished }: ExportFormProps): ReactElement {
  const { progress, start, stop } = useExport(relative)
  const sections = section ? [section] : [...SECTION_KINDS]
  return (
    <FormScreen<ExportChoices>
      title={t('exporting.title')}
      saveLabel={t('exporting.open')}
      initialValues={{ sections, withFiles: true, filesLeftOut: [], shownSecrets: [], password: '', repeated: '' }}
      validate={validate}
      onSave={(choices) => start(choices).then((finished) => finished && (() => onFinished(finished)))}
    >
      <Text ink="muted">{t('exporting.intro', { name: relative.displayName })}</Text>
      {progress === undefined ? (
        <ExportFields relative={relative} />
      ) : (
        <Card>
          <Loading label={progress} />
          <Button look="outlined" label={t('exporting.stop')} onPress={stop} />
        </Card>
      )}
    </FormScreen>
  )
}
