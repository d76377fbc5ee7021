import type { NamedField } from '@tendfold/core/items'
import { useField } from 'formik'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { ChoiceField, DayTimeField, SwitchField, TextField, useFormField, type FieldProps } from '../form'
import { Chip, Wrap } from '../ui'
import { AccountField } from './AccountField'
import { ContactField } from './ContactField'
import { DueField } from './DueField'
import { choiceWords, fieldWords } from './fieldWords'
import { AS_TYPED, KEYBOARDS } from './keyboards'
import { NumbersField } from './NumbersField'
import { SecretButtons } from './SecretButtons'
import { Spelling } from './Spelling'
import { TimesField } from './times/TimesField'
import { useDoseDay } from './useDoseDay'
import { useSecret } from './useSecret'

/** iOS empties a masked field at the first key. So entering the field shows the secret, and masking it leaves the field. */
function SecretField(props: FieldProps): ReactElement {
  const { value } = useFormField<string>(props.name)
  // An empty field has nothing to give away, so it takes no device check.
  const secret = useSecret(value, value === '' ? async () => true : undefined)
  const input = useRef<TextInput>(null)
  useEffect(() => {
    if (!secret.revealed) input.current?.blur()
  }, [secret.revealed])

  async function revealOrLeave(): Promise<void> {
    if (!secret.revealed && !(await secret.reveal())) input.current?.blur()
  }
  return (
    <TextField
      {...props}
      {...AS_TYPED}
      ref={input}
      onFocus={revealOrLeave}
      isCode
      secureTextEntry={!secret.revealed}
      importantForAutofill="no"
      after={<SecretButtons label={props.label} secret={secret} canCopy={value !== ''} />}
    >
      {secret.revealed && <Spelling secret={value} />}
    </TextField>
  )
}

function KindChoiceField({ field, ...props }: FieldProps & { field: NamedField }): ReactElement {
  const [, { initialValue = '' }] = useField<string>(field.name)
  // A choice that a newer version made stays on offer, so that the edit keeps it.
  const values = [...new Set([...(field.choices ?? []), initialValue])]
  return <ChoiceField {...props} options={values.map((value) => ({ value, label: choiceWords(field, value) }))} />
}

function NewTimesField({ name, timeZone }: { name: string; timeZone: string }): ReactElement {
  return <TimesField name={name} today={useDoseDay(timeZone)} />
}

interface ItemFieldProps {
  field: NamedField
  open: OpenSection
  autoFocus: boolean
  /** Ready answers, under a text field. */
  children?: ReactNode
}

function Control({ field, open: { relative, content }, autoFocus, children }: ItemFieldProps): ReactElement | null {
  if (field.setByAction) return null
  const props = { name: field.name, label: fieldWords(field, 'label'), hint: fieldWords(field, 'hint') }
  if (field.hasSeveral) return <NumbersField {...props} field={field} />
  switch (field.type) {
    case 'instant':
    case 'internal':
    case 'doses':
      return null
    case 'secret':
      return <SecretField {...props} />
    case 'choice':
      return <KindChoiceField {...props} field={field} />
    case 'flag':
      return <SwitchField {...props} />
    case 'day':
      return <DayTimeField {...props} mode="date" required={field.required} />
    case 'due':
      return <DueField {...props} relativeName={relative.displayName} isDayOnly={field.isDayOnly} />
    case 'times':
      return <NewTimesField name={field.name} timeZone={relative.timeZone} />
    case 'account':
      return <AccountField {...props} content={content} />
    case 'contact':
      return <ContactField {...props} profileId={relative.id} newCategory={field.newContactCategory} />
    default:
      return (
        <TextField {...props} {...KEYBOARDS[field.type]} autoFocus={autoFocus}>
          {children}
        </TextField>
      )
  }
}

function FoldedControl(props: ItemFieldProps): ReactElement {
  const { value } = useFormField<unknown>(props.field.name)
  const [isUnfolded, setIsUnfolded] = useState(!!value)
  if (isUnfolded) return <Control {...props} />
  const label = fieldWords(props.field, 'label')
  return (
    <Wrap>
      <Chip
        icon="plus"
        label={label}
        spokenLabel={t('items.addField', { label })}
        onPress={() => setIsUnfolded(true)}
      />
    </Wrap>
  )
}

/** The control for one declared field. */
export function ItemField(props: ItemFieldProps): ReactElement {
  return props.field.isFolded ? <FoldedControl {...props} /> : <Control {...props} />
}
