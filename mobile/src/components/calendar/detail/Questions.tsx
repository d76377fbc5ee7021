import { questionEdit, questionsOf, type Occurrence } from '@tendfold/core/calendar'
import type { Item } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { space } from '../../../constants/theme'
import { useServices } from '../../../hooks/useServices'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { useAskBeforeLeaving } from '../../form'
import { showSheet } from '../../overlays'
import { CheckboxIcon, Group, IconButton, Input, Text, Touchable } from '../../ui'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import type { Visit } from './visit'

export function ReadOnlyQuestion({ question: { data } }: { question: Item<'question'> }): ReactElement {
  return (
    <View style={styles.readOnly}>
      <Text selectable>{data.text}</Text>
      {data.asked && (
        <Text variant="caption" ink="primary">
          {t('questions.state.asked')}
        </Text>
      )}
    </View>
  )
}

/** Tapping anywhere on the line ticks the question, which is easier with one hand during a visit. */
function QuestionRow({ question }: { question: Item<'question'> }): ReactElement {
  const { id, sectionId, data } = question
  const navigation = useAppNavigation()
  const save = useSaveEdits(sectionId)
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={data.text}
        aria-checked={data.asked}
        onPress={() => save([change(question, { asked: !data.asked })])}
        style={styles.tick}
      >
        <CheckboxIcon checked={data.asked} />
        <Text ink={data.asked ? 'muted' : 'title'}>{data.text}</Text>
      </Touchable>
      <IconButton
        icon="more-horizontal"
        label={t('questions.correct', { text: data.text })}
        onPress={() => navigation.navigate('QuestionEdit', { sectionId, questionId: id })}
      />
    </View>
  )
}

/** If another phone deletes the appointment while a question is being typed, shows that text so it can be copied. */
function useShownIfDeleted({ id, sectionId }: Item<'appointment'>, text: string): void {
  const { store } = useVault()
  useEffect(() => {
    if (text === '') return
    return store.subscribe(({ contents }, before) => {
      const wasDeleted = contents[sectionId]?.entries.has(id) === false && before.contents[sectionId]?.entries.has(id)
      if (wasDeleted) void showSheet(t('questions.stranded'), () => <Text selectable>{text}</Text>)
    })
  }, [store, id, sectionId, text])
}

function NewQuestion({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const vault = useVault()
  const { clock } = useServices()
  const save = useSaveEdits(occurrence.appointment.sectionId)
  const input = useRef<TextInput>(null)
  const [typed, setTyped] = useState('')
  const text = typed.trim()
  useAskBeforeLeaving(text !== '')
  useShownIfDeleted(occurrence.appointment, text)

  async function add(): Promise<void> {
    if (text === '') return input.current?.blur()
    // Cleared at once, so that the next can be typed while this one is stored.
    setTyped('')
    input.current?.focus()
    const isSaved = await save([questionEdit(occurrence, { id: vault.newId(), text, now: clock.now() })])
    if (!isSaved) setTyped((since) => `${text} ${since}`.trim())
  }

  return (
    <View style={styles.adding}>
      <Input
        ref={input}
        aria-label={t('questions.add')}
        placeholder={t('questions.add')}
        icon="plus"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        submitBehavior="submit"
        // React Native for the web knows only this older name for the line above.
        blurOnSubmit={false}
        after={
          text !== '' && (
            <IconButton
              look="filled"
              icon="arrow-up"
              label={t('questions.addTyped')}
              onPress={add}
              style={styles.send}
            />
          )
        }
      />
    </View>
  )
}

export function Questions({ open: { canEdit }, occurrence }: Visit): ReactElement {
  const questions = questionsOf(occurrence)
  const asked = questions.filter(({ data }) => data.asked).length
  const progress = asked > 0 ? t('questions.progress', { asked, total: questions.length }) : undefined
  const Question = canEdit ? QuestionRow : ReadOnlyQuestion
  return (
    <Group heading={t('questions.heading')} footnote={progress}>
      {questions.map((question) => (
        <Question key={question.id} question={question} />
      ))}
      {canEdit && <NewQuestion occurrence={occurrence} />}
    </Group>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    minHeight: 56,
    paddingStart: space.lg,
    paddingVertical: space.md,
  },
  readOnly: { padding: space.lg },
  adding: { padding: space.sm },
  send: { marginEnd: space.xs },
})
