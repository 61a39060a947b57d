:where(.dialog) {
  width: 480px;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 24px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-sheet);
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--shadow-overlay);
  animation: enter 160ms ease-out;
}

.dialog::backdrop {
  background: var(--scrim);
}

.title {
  margin: 0 36px 12px 0;
  font-size: 1.375rem;
}

.body,
.body > form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.body > p,
.body > form > p {
  color: var(--secondary-text);
}

.close {
  position: absolute;
  top: 15px;
  right: 12px;
  color: var(--secondary-text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 10px;
  margin-top: 8px;
}

@keyframes enter {
  from {
    translate: 0 12px;
  }
}
