.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 72px 20px;
  border: 2px dashed color-mix(in srgb, var(--file-accent) 50%, transparent);
  border-radius: var(--radius-sheet);
  background: var(--file-soft);
  color: var(--file-accent);
  text-align: center;
  text-wrap: balance;
  transition: scale 150ms;
}

.compact {
  padding-block: 20px;
}

.dragging {
  border: 2px solid var(--file-accent);
  scale: 1.015;
}

.dropZone > svg {
  font-size: 64px;
}

.dropZone b {
  color: var(--text);
  font-size: 1.375rem;
}

.dropZone button {
  margin-top: 16px;
}

.file {
  display: flex;
  align-items: center;
  gap: 16px;
}

.file b {
  font-size: var(--font-row-title);
}

.file p {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.options {
  display: grid;
  gap: 16px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  align-items: end;
  gap: 16px;
}
