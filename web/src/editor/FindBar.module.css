.bar {
  --touch-target: 40px;

  display: grid;
  flex: none;
  gap: 8px;
  padding: 12px 12px 12px 20px;
  border-bottom: 1px solid var(--divider);
  background: color-mix(in srgb, var(--canvas) 55%, var(--surface));
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.line > :first-child {
  flex: 1 1 160px;
}

.controls {
  display: flex;
  align-items: center;
  min-width: 220px;
  color: var(--secondary-text);
}

.controls:not(:has(.summary)) {
  gap: 8px;
}

.summary {
  flex: 1;
  font-size: var(--font-detail);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.wholeWord {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  min-height: 24px;
  font-size: var(--font-detail);
}

.wholeWord input {
  width: 18px;
  height: 18px;
}
