import { fieldsOf, itemDataOf, type FieldType, type ItemData, type ItemDraft } from '@tendfold/core/items'
import { FormikProvider, useFormik } from 'formik'
import { useEffect, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { TextField } from '../form'
import { Button, Callout } from '../ui'
import { ChooseFromContacts } from './ChooseFromContacts'
import { fieldWords } from './fieldWords'
import { itemProblems } from './itemProblems'
import { KEYBOARDS } from './keyboards'
import { NumbersField } from './NumbersField'

/** The short form leaves these out, unless the address book fills them: the user must see what will be shared. */
const isShownOnceFilled = (type: FieldType): type is 'line' | 'email' | 'notes' =>
  type === 'line' || type === 'email' || type === 'notes'

interface NewContactProps {
  initialValues: ItemDraft
  /** Lets the caller keep what was typed, since a sheet closes at a stray tap. */
  onChange(draft: ItemDraft): void
  onAdd(contact: ItemData<'contact'>): Promise<void>
}

/** A short form for a new contact, shown in a sheet over another form. */
export function NewContact({ initialValues, onChange, onAdd }: NewContactProps): ReactElement {
  const [failure, setFailure] = useState<string>()
  const form = useFormik<ItemDraft>({
    initialValues,
    validate: (draft) => itemProblems('contact', draft),
    onSubmit: (draft) =>
      onAdd(itemDataOf('contact', draft)).catch((error: unknown) => setFailure(describeError(error))),
  })
  useEffect(() => onChange(form.values), [onChange, form.values])
  // A field stays once it has shown, even while the user empties it.
  const [filled, setFilled] = useState<string[]>([])
  const newlyFilled = Object.keys(form.values).filter((name) => form.values[name] && !filled.includes(name))
  if (newlyFilled.length > 0) setFilled([...filled, ...newlyFilled])
  return (
    <FormikProvider value={form}>
      <ChooseFromContacts />
      {fieldsOf('contact').map((field, index) => {
        const { name, type } = field
        const label = fieldWords(field, 'label')
        if (type === 'phone') return <NumbersField key={name} name={name} label={label} field={field} />
        if (type !== 'name' && type !== 'address' && !isShownOnceFilled(type)) return null
        if (isShownOnceFilled(type) && !filled.includes(name)) return null
        return <TextField key={name} name={name} label={label} autoFocus={index === 0} {...KEYBOARDS[type]} />
      })}
      {failure !== undefined && <Callout tone="danger" message={failure} />}
      <Button label={t('items.link.addToDirectory')} busy={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  )
}
