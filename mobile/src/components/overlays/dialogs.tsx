import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { showSheet } from '../../stores/overlayStore'
import { Labelled } from '../form/Labelled'
import { Button, Chip, Group, Input, Row, Text, Wrap, type InputProps, type RowProps } from '../ui'

interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export async function confirm(question: Question & { isWarning?: boolean }): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, destructive, isWarning } = question
  const answer = await showSheet<true>(
    title,
    (close) => (
      <>
        {!!message && <Text>{message}</Text>}
        <Button label={confirmLabel} look={destructive ? 'danger' : 'filled'} onPress={() => close(true)} />
        <Button label={cancelLabel ?? t('common.cancel')} look="outlined" onPress={close} />
      </>
    ),
    isWarning
  )
  return answer === true
}

export interface Choice<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'selected'> {
  value: Value
}

export function choose<Value>(
  title: string,
  choices: readonly Choice<Value>[],
  message?: string
): Promise<Value | undefined> {
  return showSheet<Value>(title, (close) => (
    <>
      {!!message && <Text>{message}</Text>}
      <Group>
        {choices.map(({ value, ...row }, index) => (
          <Row key={index} {...row} chevron={false} onPress={() => close(value)} />
        ))}
      </Group>
    </>
  ))
}

interface TextQuestion extends Question {
  label: string
  initialValue?: string
  /** Answers that take one tap. */
  suggestions?: readonly string[]
  input?: Partial<InputProps>
  /** What is wrong with the trimmed text, if anything. */
  validate?: (text: string) => string | undefined
}

function TextPrompt({ question, onAnswer }: { question: TextQuestion; onAnswer(text: string): void }): ReactElement {
  const { message, label, confirmLabel, destructive, initialValue = '', suggestions = [], input, validate } = question
  const [text, setText] = useState(initialValue)
  const [tried, setTried] = useState(false)
  const problem = validate?.(text.trim())
  const submit = (): void => (problem ? setTried(true) : onAnswer(text.trim()))
  return (
    <>
      {!!message && <Text>{message}</Text>}
      <Labelled label={label} error={tried ? problem : undefined}>
        <Input
          aria-label={label}
          autoFocus
          {...input}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          invalid={tried && !!problem}
        />
      </Labelled>
      {suggestions.length > 0 && (
        <Wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAnswer(suggestion)} />
          ))}
        </Wrap>
      )}
      <Button label={confirmLabel} look={destructive ? 'danger' : 'filled'} onPress={submit} />
    </>
  )
}

/** Asks for one short line of text. Anything longer deserves a `FormScreen`, which guards against losing it. */
export function askText(question: TextQuestion): Promise<string | undefined> {
  return showSheet<string>(question.title, (close) => <TextPrompt question={question} onAnswer={close} />)
}
