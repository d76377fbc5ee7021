:root {
  --desk-ground: #cbd8d5;
  --desk-ink: #10221f;
  --desk-muted: #4f6865;
  --desk-line: #dae5e2;
  --desk-accent: #14695f;
  --desk-tint: #daf1ec;
  --desk-font: 14px/1.4 system-ui, sans-serif;
  --status-height: 30px;
}

.desk {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 28px;
  min-width: 0;
  padding: 16px 24px;
  background: var(--desk-ground);
}

/* Delayed, since a page that is being reloaded also holds the phone for a moment. */
.desk-notice {
  position: fixed;
  inset: 40% 24px auto;
  font: var(--desk-font);
  text-align: center;
  animation: desk-wait 0.5s step-end;
}

@keyframes desk-wait {
  from {
    opacity: 0;
  }
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 16px);
  overflow: clip;
  border: 8px solid var(--desk-ink);
  border-radius: 32px;
  background: white;
}

.phone-status {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  height: var(--status-height);
  padding: 0 18px;
  font: var(--desk-font);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.phone-status > :first-child {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.phone-handle,
.phone-away button,
.phone-banner button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.phone-handle {
  display: none;
  height: 100%;
  padding: 0 16px;
  background: var(--desk-tint);
  color: var(--desk-accent);
}

.phone-screen,
.phone-app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: clip;
  isolation: isolate;
}

/* See-through, to show what the app switcher would. */
.phone-away {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(16 34 31 / 60%);
  font: var(--desk-font);
}

.phone-away button {
  padding: 14px 24px;
  border-radius: 999px;
  background: white;
  font-weight: 600;
}

.phone-check {
  display: grid;
  gap: 10px;
  width: 220px;
  max-height: 90%;
  overflow-y: auto;
  padding: 20px;
  border-radius: 18px;
  background: var(--desk-tint);
  color: var(--desk-ink);
  text-align: center;
}

.phone-banner {
  position: absolute;
  inset: 8px 8px auto;
  display: flex;
  max-width: 420px;
  margin: auto;
  border-radius: 18px;
  background: #243331;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: white;
  font: var(--desk-font);
  font-size: 15px;
}

.phone-banner button {
  padding: 12px 16px;
}

.phone-banner > :first-child {
  flex: 1;
  text-align: start;
  overflow-wrap: anywhere;
}

.phone-banner small {
  display: block;
  color: var(--desk-ground);
}

@media (max-width: 799px) {
  .desk {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .phone-status {
    padding-right: 0;
  }

  .phone-handle {
    display: block;
  }

  .desk[data-unfolded='true'] .phone-app {
    visibility: hidden;
  }
}
