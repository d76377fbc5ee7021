import { fieldsOf, itemDataOf, type ItemData, type ItemDraft } from '@tendfold/core/items'
import { FormikProvider, useFormik } from 'formik'
import { useEffect, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { TextField } from '../form'
import { Button, Callout } from '../ui'
import { fieldWords } from './fieldWords'
import { itemProblems } from './itemProblems'
import { KEYBOARDS } from './keyboards'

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
  return (
    <FormikProvider value={form}>
      {fieldsOf('contact').map(
        (field, index) =>
          (field.type === 'name' || field.type === 'phone' || field.type === 'address') && (
            <TextField
              key={field.name}
              name={field.name}
              label={fieldWords(field, 'label')}
              autoFocus={index === 0}
              {...KEYBOARDS[field.type]}
            />
          )
      )}
      {failure !== undefined && <Callout tone="danger" message={failure} />}
      <Button label={t('items.link.addToDirectory')} busy={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  )
}
