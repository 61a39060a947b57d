.legend {
  margin-bottom: 10px;
  font-weight: 600;
}

.choices {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
}

.choice {
  position: relative;
  color: var(--secondary-text);
  font-size: var(--font-section-header);
  font-weight: 600;
  text-align: center;
}

.choice:has(:checked) {
  color: var(--text);
}

.choice input,
.picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.sample {
  display: grid;
  height: 56px;
  margin-bottom: 8px;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  color: var(--text);
  font-size: var(--font-card-title);
}

.sample > * {
  display: grid;
  place-items: center;
}

.colors {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.color,
.picker {
  position: relative;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 1px solid var(--outline);
  border-radius: 50%;
  color: var(--secondary-text);
  appearance: none;
  cursor: pointer;
}

.choice :checked + .sample,
.color:checked {
  outline: 3px solid var(--live-accent);
  outline-offset: 2px;
}

.choice :focus-visible + .sample,
.color:focus-visible,
.picker:has(:focus-visible) {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}
