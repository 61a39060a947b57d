.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.6em;
  max-width: 100%;
  border: 2px solid transparent;
  border-radius: var(--radius-control);
  font-weight: 700;
  text-decoration: none;
  transition:
    filter 120ms,
    background-color 120ms;
}

.button svg {
  flex: none;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.88);
}

.regular {
  min-height: var(--touch-target);
  padding: 0 20px;
}

.small {
  min-height: 36px;
  padding: 0 14px;
  font-size: var(--font-detail);
}

.primary {
  background: var(--live-strong);
  color: var(--live-on-strong);
}

.secondary {
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--shadow-card);
}

.outline {
  border-color: currentColor;
  color: var(--live-accent);
}

.text {
  color: var(--live-accent);
}

.outline:hover,
.text:hover {
  background: var(--hover);
}

.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.button:is(:disabled, [aria-disabled="true"]:not([aria-busy])) {
  border-color: transparent;
  background: var(--divider);
  color: var(--secondary-text);
  box-shadow: none;
  filter: none;
}

.text:disabled {
  background: none;
  opacity: 0.6;
}
