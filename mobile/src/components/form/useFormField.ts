import { useField, useFormikContext } from 'formik'
import { createContext, use, useCallback, type RefCallback } from 'react'
import type { View } from 'react-native'

/** Where each field is, so that the form can scroll to the first problem. */
export const FieldViews = createContext(new Map<string, View>())

/** What is wrong with the fields inside a control that checks them itself, such as a repeat's, by their names. */
export const InnerProblems = createContext<Record<string, string | undefined>>({})

interface FormField<Value> {
  value: Value
  setValue(value: Value): void
  /** Shown only once the user has tried to save. */
  error: string | undefined
  /** Give it to the field's `Labelled` as its `ref`. */
  anchor: RefCallback<View>
}

/** Connects a control to one value of the `FormScreen` around it. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, meta, { setValue }] = useField<Value>(name)
  const error = use(InnerProblems)[name] ?? meta.error
  const { submitCount } = useFormikContext()
  const views = use(FieldViews)
  const anchor = useCallback(
    (view: View | null) => void (view ? views.set(name, view) : views.delete(name)),
    [views, name]
  )
  return { value, setValue: (next) => void setValue(next), error: submitCount > 0 ? error : undefined, anchor }
}
