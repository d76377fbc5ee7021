import { setTimeout as pause } from 'node:timers/promises'
import type * as TestingLibrary from '@testing-library/react-native/pure'

export type Words = string | RegExp

/** Only a test that fails waits this long, so it can suit the slowest machine. */
const PATIENCE_MS = 60_000
const SHORTEST_PAUSE_MS = 50

/** What a person does with the screens. Each action waits until its target is there, and sees nothing that is covered. */
export function createHands(library: typeof TestingLibrary) {
  const { fireEvent } = library
  library.configure({ asyncUtilTimeout: PATIENCE_MS })

  function withWordsOnScreen(error: Error) {
    const words = library.screen.queryAllByText(/\w/).flatMap(({ children }) => children)
    return new Error(`${error.message}\nOn screen: ${words.filter((word) => typeof word === 'string').join(' | ')}`)
  }

  /**
   * The app shares this thread, and needs a turn of the event loop for each native call. The library's `waitFor` and
   * `findBy` search on a fixed beat, which on a slow machine leaves the app one turn for each search. So this pauses
   * after a search for at least as long as the search took.
   */
  async function until<Result>(check: () => Result) {
    const deadline = Date.now() + PATIENCE_MS
    await pause()
    for (;;) {
      const startedAt = Date.now()
      try {
        return await check()
      } catch (error) {
        if (startedAt > deadline) throw withWordsOnScreen(error)
      }
      await pause(Math.max(SHORTEST_PAUSE_MS, Date.now() - startedAt))
    }
  }

  /** Not with the library's `getBy` queries, which print the whole tree each time that they find nothing. */
  function first(wanted: Words, [element]: ReturnType<typeof library.screen.queryAllByText>) {
    if (!element) throw new Error(`Could not find ${wanted}`)
    return element
  }

  const find = (name: Words, role = 'button', { disabled = false } = {}) =>
    until(() => first(name, library.screen.queryAllByRole(role, { name, disabled })))
  const findLabelled = (label: Words) => until(() => first(label, library.screen.queryAllByLabelText(label)))

  return {
    fireEvent,
    /** Tries `check` until it no longer throws, and gives its result. */
    until,
    find,
    findDisabled: (name: Words) => find(name, 'button', { disabled: true }),
    findLabelled,
    see: (text: Words) => until(() => void first(text, library.screen.queryAllByText(text))),
    seeInField: (text: Words) => until(() => void first(text, library.screen.queryAllByDisplayValue(text))),
    shows: (text: Words) => library.screen.queryAllByText(text).length > 0,
    tap: async (name: Words, role?: string) => void fireEvent.press(await find(name, role)),
    type: async (label: Words, text: string) => void fireEvent.changeText(await findLabelled(label), text),
  }
}
