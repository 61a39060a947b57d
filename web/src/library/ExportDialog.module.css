.options {
  display: grid;
  gap: 8px;
}

.option {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 0 16px;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-control);
  color: var(--text);
  font-weight: 400;
  text-align: left;
  text-decoration: none;
}

.option:hover {
  background: var(--hover);
}

.option small {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.option > :last-child {
  grid-area: 1 / 2 / 3;
  color: var(--live-accent);
}
