.row {
  position: relative;
  padding: 9px 50px 8px 10px;
  border-left: 4px solid transparent;
}

.row[aria-current] {
  border-left-color: var(--section-accent);
  background: color-mix(in srgb, var(--section-soft) 50%, var(--surface));
}

.heading {
  display: flex;
  align-items: center;
  gap: 2px;
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.heading > svg {
  flex: none;
  color: var(--section-accent);
}

.speaker,
.time {
  min-height: 24px;
  padding: 2px 6px;
  border-radius: 6px;
  outline-offset: -1px;
}

.speaker {
  overflow: hidden;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.time {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.heading > button:hover {
  background: var(--hover);
}

.text {
  position: relative;
  font-size: 1.1875rem;
  font-weight: 500;
}

.text textarea,
.mirror {
  padding: 3px 6px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.text textarea {
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: hidden;
  border: 0;
  border-radius: 6px;
  background: none;
  outline-offset: 0;
  resize: none;
}

.text textarea:focus {
  background: var(--surface);
}

.mirror {
  position: relative;
  visibility: hidden;
  pointer-events: none;
}

/* Marks are opaque, so they would hide the cursor of a focused field. */
.text:not(:focus-within) mark {
  visibility: visible;
}

.activeMatch {
  outline: 2px solid var(--text);
}

.menuButton {
  position: absolute;
  top: 14px;
  right: 4px;
  color: var(--secondary-text);
}

@media (hover: hover) {
  .row:not(:hover, :focus-within) .menuButton {
    opacity: 0;
  }
}
