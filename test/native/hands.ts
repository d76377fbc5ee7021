import type * as TestingLibrary from '@testing-library/react-native/pure'

export type Words = string | RegExp

/** What a person does with the screens. Each action waits until its target is there, and sees nothing that is covered. */
export function createHands(library: typeof TestingLibrary) {
  const { fireEvent, waitFor } = library

  function failWithWordsOnScreen(error: Error): never {
    const words = library.screen.queryAllByText(/\w/).flatMap(({ children }) => children)
    throw new Error(`${error.message}\nOn screen: ${words.filter((word) => typeof word === 'string').join(' | ')}`)
  }

  const until = <Result>(check: () => Result) => waitFor(check, { timeout: 20_000 }).catch(failWithWordsOnScreen)

  /** Not with the library's `getBy` queries, which print the whole tree each time that they find nothing. */
  const first = (wanted: Words, queryAll: () => ReturnType<typeof library.screen.queryAllByText>) =>
    until(() => {
      const [element] = queryAll()
      if (!element) throw new Error(`Could not find ${wanted}`)
      return element
    })

  const find = (name: Words, role = 'button') =>
    first(name, () => library.screen.queryAllByRole(role, { name, disabled: false }))

  return {
    fireEvent,
    /** Tries `check` until it no longer throws, and gives its result. */
    until,
    find,
    see: async (text: Words) => void (await first(text, () => library.screen.queryAllByText(text))),
    shows: (text: Words) => library.screen.queryAllByText(text).length > 0,
    tap: async (name: Words, role?: string) => void fireEvent.press(await find(name, role)),
    async type(label: Words, text: string) {
      fireEvent.changeText(await first(label, () => library.screen.queryAllByLabelText(label)), text)
    },
  }
}
