/** Edits generated native code, once. It throws where `replace` would do nothing, so a new template stops the build. */
export function replaceInTemplate(source: string, pattern: RegExp, replacement: string): string {
  if (source.includes(replacement)) return source
  if (!pattern.test(source)) {
    throw new Error(`Expo’s template has no ${pattern}. Run prebuild with --clean, or update mobile/plugins.`)
  }
  return source.replace(pattern, replacement)
}
