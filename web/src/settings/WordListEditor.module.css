.editor {
  display: grid;
  gap: 12px;
}

.note {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 10px;
}

.words {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.words li {
  display: flex;
  align-items: center;
  padding-left: 14px;
  border-radius: var(--radius-sheet);
  background: var(--live-soft);
  color: var(--live-accent);
  font-weight: 600;
}

.words button {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 12px;
}
