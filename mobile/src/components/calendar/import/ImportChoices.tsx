import { saveImport, type ImportPreview, type ImportCandidate, type Refused } from '@tendfold/core/ics'
import type { Saved } from '@tendfold/core/items'
import { useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space, themedStyles } from '../../../constants/theme'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { CardList, type ListGroup } from '../../layout'
import { attempt, toast } from '../../overlays'
import { useAllowReminders } from '../../reminders/useAllowReminders'
import { Button, Callout, Icon, Row, Text } from '../../ui'
import type { Viewpoint } from '../when'
import { CandidateRow } from './CandidateRow'

interface ImportChoicesProps {
  sectionId: string
  fileName: string
  preview: ImportPreview
  viewpoint: Viewpoint
}

function groupsOf({ candidates, refused }: ImportPreview): ListGroup<ImportCandidate | Refused>[] {
  const rowsByKey = {
    changed: candidates.filter(({ state }) => state === 'changed'),
    new: candidates.filter(({ state, isOver }) => state === 'new' && !isOver),
    refused,
    past: candidates.filter(({ state, isOver }) => state === 'new' && isOver).reverse(),
    same: candidates.filter(({ state }) => state === 'same'),
  }
  return (Object.keys(rowsByKey) as (keyof typeof rowsByKey)[]).map((key) => {
    const rows = rowsByKey[key]
    return { key, rows, heading: t(`calendarImport.groups.${key}`, { count: rows.length }) }
  })
}

export function ImportChoices({ sectionId, fileName, preview, viewpoint }: ImportChoicesProps): ReactElement {
  const styles = useStyles()
  const vault = useVault()
  const navigation = useAppNavigation()
  const allowReminders = useAllowReminders()
  const paddingBottom = useSafeAreaInsets().bottom + space.md
  const groups = useMemo(() => groupsOf(preview), [preview])
  const choosable = useMemo(() => preview.candidates.filter(({ state }) => state !== 'same'), [preview])
  const [chosen, setChosen] = useState(() => new Set(choosable.filter(({ isSuggested }) => isSuggested)))
  const [saving, setSaving] = useState(false)
  const allChosen = chosen.size === choosable.length
  const refusedCount = preview.refused.length

  function toggle(candidate: ImportCandidate): void {
    setChosen((current) => {
      const next = new Set(current)
      return next.delete(candidate) ? next : next.add(candidate)
    })
  }

  function announce({ undo }: Saved): void {
    const addsAny = [...chosen].some(({ state }) => state === 'new')
    async function takeBack(): Promise<void> {
      if ((await attempt(vault.save(sectionId, undo))) && addsAny) toast(t('calendarImport.partlyUndone'))
    }
    const action = undo.length > 0 ? { label: t('common.undo'), onPress: takeBack } : undefined
    toast(t('calendarImport.saved', { count: chosen.size }), action)
  }

  async function save(): Promise<void> {
    setSaving(true)
    if (!(await attempt(saveImport(vault, sectionId, [...chosen]).then(announce)))) return setSaving(false)
    if (navigation.isFocused()) navigation.goBack()
    if ([...chosen].some(({ state, isOver }) => state === 'new' && !isOver)) allowReminders()
  }

  return (
    <>
      <CardList
        groups={groups}
        keyOf={({ key }) => key}
        renderRow={(row) =>
          row.state === 'refused' ? (
            <Row
              leading={<Icon name="slash" size={24} tone="attention" />}
              title={row.title}
              subtitle={t(`calendarImport.reasons.${row.reason}`)}
            />
          ) : (
            <CandidateRow candidate={row} viewpoint={viewpoint} chosen={chosen.has(row)} onToggle={() => toggle(row)} />
          )
        }
        header={
          <>
            <View style={styles.summary}>
              <View style={styles.file}>
                <Text variant="title" numberOfLines={2}>
                  {fileName}
                </Text>
                <Text variant="caption">
                  {t(choosable.length > 0 ? 'calendarImport.notSaved' : 'calendarImport.nothingNew')}
                </Text>
              </View>
              {choosable.length > 1 && (
                <Button
                  look="plain"
                  label={t(allChosen ? 'calendarImport.tickNone' : 'calendarImport.tickAll')}
                  onPress={() => setChosen(new Set(allChosen ? [] : choosable))}
                />
              )}
            </View>
            {refusedCount > 0 && choosable.length > 0 && (
              <Callout message={t('calendarImport.someRefused', { count: refusedCount })} />
            )}
          </>
        }
      />
      <View style={[styles.bar, { paddingBottom }]}>
        {choosable.length > 0 ? (
          <Button
            label={t('calendarImport.save', { count: chosen.size })}
            disabled={chosen.size === 0}
            busy={saving}
            onPress={save}
            style={styles.action}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} style={styles.action} />
        )}
      </View>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  file: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  bar: {
    alignItems: 'center',
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { width: '100%', maxWidth: size.readingWidth },
}))
