import type * as TestingLibrary from '@testing-library/react-native/pure'

export type Words = string | RegExp

/** What a person does with the screens. Each action waits until its target is there, and sees nothing that is covered. */
export function createHands(library: typeof TestingLibrary) {
  const { configure, fireEvent, waitFor } = library
  configure({ asyncUtilTimeout: 20_000 })

  function withWordsOnScreen(error: Error) {
    const words = library.screen.queryAllByText(/\w/).flatMap(({ children }) => children)
    error.message += `\nOn screen: ${words.filter((word) => typeof word === 'string').join(' | ')}`
    return error
  }

  const until = <Result>(check: () => Result) => waitFor(check, { onTimeout: withWordsOnScreen })
  const find = (name: Words, role = 'button') =>
    until(() => library.screen.getAllByRole(role, { name, disabled: false })[0])

  return {
    fireEvent,
    /** Tries `check` until it no longer throws, and gives its result. */
    until,
    find,
    see: async (text: Words) => void (await until(() => library.screen.getAllByText(text))),
    shows: (text: Words) => library.screen.queryAllByText(text).length > 0,
    tap: async (name: Words, role?: string) => void fireEvent.press(await find(name, role)),
    async type(label: Words, text: string) {
      fireEvent.changeText(await until(() => library.screen.getByLabelText(label)), text)
    },
  }
}
