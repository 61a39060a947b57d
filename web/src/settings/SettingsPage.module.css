.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  gap: 28px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 28px;
}

/* A fixed height keeps the sliders still under the pointer while the text changes size. */
.preview {
  display: grid;
  align-content: safe center;
  height: 176px;
  padding: 4px 20px;
  overflow: hidden;
}

.preview p {
  max-width: 12em;
}

.fields {
  display: grid;
  gap: 20px;
}

.note {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.actionRow {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: 54px;
  padding: 0 20px;
  border-top: 1px solid var(--divider);
  border-radius: 0;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -4px;
}

.actionRow:hover {
  background: var(--hover);
}

.destructive {
  color: var(--danger);
}

@media (height >= 640px) {
  .preview {
    position: sticky;
    z-index: 1;
    top: 0;
    box-shadow: 0 1px var(--divider);
  }

  /* Keeps a focused control clear of the preview. */
  .preview ~ * input {
    scroll-margin-top: 240px;
  }
}
