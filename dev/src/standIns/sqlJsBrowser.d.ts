// Named in full because the phone's bundle would otherwise take sql.js's Node build, whose imports Metro cannot find.
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js'
}

declare module 'sql.js/dist/sql-wasm-browser.wasm' {
  const asset: number
  export default asset
}
