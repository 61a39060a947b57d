.toolbar {
  display: grid;
  flex: none;
  grid-template-columns: repeat(2, minmax(0, 92px)) auto repeat(2, minmax(0, 92px));
  align-items: center;
  justify-content: center;
  padding: 10px 8px;
  border-top: 1px solid var(--stage-divider);
}

.tool {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 5px;
  min-height: 58px;
  border-radius: var(--radius-control);
  font-size: clamp(0.6875rem, 3vw, var(--font-section-header));
  font-weight: 700;
  white-space: nowrap;
}

.tool svg {
  font-size: 20px;
}

.tool:is(:hover, [aria-pressed="true"], [aria-expanded="true"]) {
  background: var(--stage-control);
}

.tool:active {
  background: var(--stage-divider);
}

.stop {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  margin-inline: clamp(2px, 2vw - 4px, 24px);
  padding-inline: clamp(12px, 5vw - 6px, 52px);
  border-radius: var(--radius-pill);
  background: var(--stage-text);
  color: var(--stage-background);
  font-size: var(--font-row-title);
  font-weight: 700;
}

.stop:hover {
  opacity: 0.9;
}

.stop:active {
  opacity: 0.8;
}

.limitation {
  margin: 0 var(--stage-inset) 12px;
}
