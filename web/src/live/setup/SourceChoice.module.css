.group {
  display: grid;
  gap: 8px;
}

.group legend {
  margin-bottom: 8px;
  color: var(--secondary-text);
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 7px 14px 7px 8px;
  border: 2px solid var(--divider);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.option:hover {
  background: var(--hover);
}

.option:has(:checked) {
  border-color: var(--live-accent);
}

.option:has(:disabled) {
  background: none;
  cursor: default;
  opacity: 0.6;
}

.option input {
  flex: none;
  width: 20px;
  height: 20px;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: var(--live-soft);
  color: var(--live-accent);
}

.text,
.hint {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.text {
  flex: 1;
}

.text strong {
  display: block;
  color: var(--text);
  font-size: 1rem;
}
