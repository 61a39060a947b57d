.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 44px;
  cursor: pointer;
}

.text {
  display: grid;
}

.label {
  font-weight: 600;
}

.description {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.switch {
  display: flex;
  flex: none;
  align-items: center;
  width: 50px;
  height: 30px;
  border: 3px solid transparent;
  border-radius: 15px;
  background: var(--outline);
  appearance: none;
  cursor: inherit;
  transition: background-color 150ms;
}

.switch::before {
  content: "";
  border: 12px solid var(--surface);
  border-radius: 50%;
  transition: translate 150ms;
}

.switch:checked {
  background: var(--live-accent);
}

.switch:checked::before {
  translate: 20px;
}

.switch:disabled {
  opacity: 0.5;
}
