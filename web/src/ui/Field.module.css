.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.label {
  font-weight: 600;
}

.control {
  width: 100%;
  min-height: var(--touch-target);
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  outline-offset: -1px;
  text-overflow: ellipsis;
}

.control:disabled {
  border-color: var(--divider);
  color: var(--secondary-text);
}

.control[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.select {
  position: relative;
}

.select select {
  padding-right: 38px;
  appearance: none;
}

.select svg {
  position: absolute;
  top: 50%;
  right: 14px;
  color: var(--secondary-text);
  font-size: 12px;
  translate: 0 -50%;
  pointer-events: none;
}

.hint,
.error {
  font-size: var(--font-detail);
}

.hint {
  color: var(--secondary-text);
}

.error {
  color: var(--danger);
  font-weight: 600;
}
