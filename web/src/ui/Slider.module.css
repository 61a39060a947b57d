.slider {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 2px 12px;
}

.slider label {
  font-weight: 600;
}

.slider span {
  color: var(--secondary-text);
  font-size: var(--font-detail);
  font-variant-numeric: tabular-nums;
}

.slider input {
  grid-column: 1 / -1;
  width: 100%;
  height: 32px;
  border-radius: var(--radius-control);
  cursor: pointer;
}
