.header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 10px;
  color: var(--secondary-text);
}

.card {
  overflow: clip;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.row {
  padding: 16px 20px;
}

.row:not(:first-child) {
  border-top: 1px solid var(--divider);
}
