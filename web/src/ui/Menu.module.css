.menu {
  inset: auto;
  width: max-content;
  min-width: 180px;
  max-width: min(360px, 100vw - 24px);
  max-height: 60dvh;
  margin: 6px 0;
  padding: 6px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--shadow-overlay);
  font-size: 1rem;
  position-anchor: auto;
  position-area: bottom span-left;
  position-try-fallbacks:
    flip-block,
    flip-inline,
    flip-block flip-inline,
    bottom span-all;
}

.start {
  position-area: bottom span-right;
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  font-weight: 500;
  text-align: left;
  outline-offset: -2px;
}

.item:is(:hover, :focus-visible) {
  background: var(--hover);
}

.item svg {
  flex: none;
  color: var(--secondary-text);
}

.destructive,
.destructive svg {
  color: var(--danger);
}

.label {
  flex: 1;
}

.detail {
  margin-left: 12px;
  color: var(--secondary-text);
  font-size: var(--font-detail);
  white-space: nowrap;
}
