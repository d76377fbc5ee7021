.panel {
  flex: 0 1 720px;
  height: min(860px, 100%);
  overflow-y: auto;
  color: var(--desk-ink);
  font: var(--desk-font);
}

.panel-columns {
  columns: 300px;
  column-gap: 12px;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: white;
  break-inside: avoid;
  overflow-wrap: anywhere;
}

.panel :is(h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}

.panel h2 {
  font-size: 15px;
}

.panel :is(h3, p, small) {
  color: var(--desk-muted);
  font-size: 13px;
}

.panel small {
  display: block;
}

.panel ul {
  max-height: 190px;
  overflow-y: auto;
}

.panel :is(li, label) {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

.panel li {
  padding: 5px 0;
}

.panel li + li {
  border-top: 1px solid var(--desk-line);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-row input {
  flex: 1;
  width: 0;
}

.panel :is(button, select, .panel-row input) {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--desk-line);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  font-size: 13px;
}

.panel .panel-columns section button {
  flex: none;
  border-color: transparent;
  background: var(--desk-tint);
  color: var(--desk-accent);
  font-weight: 600;
  cursor: pointer;
}

.panel button:hover {
  filter: brightness(0.95);
}

.panel-danger {
  --desk-tint: #fde8e4;
  --desk-accent: #b3372c;
}

.panel [type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--desk-accent);
}

@media (max-width: 799px) {
  .panel {
    position: fixed;
    inset: var(--status-height) 0 0;
    display: none;
    height: auto;
    padding: 12px;
    background: var(--desk-ground);
  }

  .desk[data-unfolded='true'] .panel {
    display: block;
  }
}
