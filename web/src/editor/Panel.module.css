.panel summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 20px;
  border-radius: var(--radius-card);
  color: var(--secondary-text);
  outline-offset: -3px;
  cursor: pointer;
}

.panel[open] summary svg {
  rotate: 180deg;
}

.row {
  display: flex;
  align-items: center;
  gap: 2px;
  width: 100%;
  min-height: 47px;
  padding: 0 6px 0 20px;
  border-top: 1px solid var(--divider);
  color: var(--secondary-text);
  font-size: var(--font-detail);
  font-variant-numeric: tabular-nums;
}

.speaker {
  flex: 1;
  padding: 8px 8px 8px 0;
  font-size: 1rem;
}

.bookmark {
  composes: row;
  gap: 12px;
  padding-right: 20px;
  text-align: left;
  outline-offset: -3px;
}

.bookmark:hover {
  background: var(--hover);
}

.bookmark span {
  overflow: hidden;
  color: var(--text);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.shortcuts {
  display: grid;
  gap: 6px;
  padding: 12px 20px 16px;
  border-top: 1px solid var(--divider);
  font-size: var(--font-detail);
}

.shortcuts div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.shortcuts dd {
  display: flex;
  gap: 4px;
}

.shortcuts kbd {
  min-width: 24px;
  padding: 0 6px;
  border: 1px solid var(--divider);
  border-bottom-width: 2px;
  border-radius: 6px;
  background: var(--canvas);
  font: inherit;
  font-size: var(--font-section-header);
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
}
