import type { ReactElement } from 'react'

const MAX_ROWS = 100

interface Row {
  text: string
  detail: string
  action?: { label: string; run(): unknown }
}

interface Props<Item> {
  title: string
  items: Item[]
  toRow(item: Item): Row
}

export function Listing<Item>({ title, items, toRow }: Props<Item>): ReactElement {
  const rows = items.slice(0, MAX_ROWS).map(toRow)

  return (
    <div>
      <h3>
        {title}: {items.length || 'none'}
        {items.length > MAX_ROWS && ` (first ${MAX_ROWS} shown)`}
      </h3>
      <ul aria-label={title}>
        {rows.map(({ text, detail, action }, index) => (
          <li key={index}>
            <span>
              {text}
              <small>{detail}</small>
            </span>
            {action && (
              <button aria-label={`${action.label} ${text}`} onClick={action.run}>
                {action.label}
              </button>
            )}
          </li>
        ))}
      </ul>
    </div>
  )
}
