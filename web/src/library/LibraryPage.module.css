.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.filters > * {
  flex: 1 0 170px;
}

.filters .search {
  position: relative;
  flex: 100 1 280px;
}

.search svg {
  position: absolute;
  top: 16px;
  left: 16px;
  color: var(--secondary-text);
  pointer-events: none;
}

.search input {
  padding-left: 44px;
}

.selectionBar {
  position: sticky;
  z-index: 2;
  top: 0;
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 52px;
  padding: 0 12px 0 20px;
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
  color: var(--secondary-text);
  font-size: var(--font-detail);
  font-weight: 600;
}

/* Keeps the focused row clear of the sticky bar. */
.selectionBar ~ ul :is(a, button, input) {
  scroll-margin-top: 80px;
}

.selectionActions {
  display: flex;
  margin-left: auto;
}

.selectionActions .delete {
  color: var(--danger);
}

.checkbox {
  display: flex;
  margin: -12px;
  padding: 12px;
  cursor: pointer;
}

.checkbox input {
  width: 20px;
  height: 20px;
  cursor: inherit;
}

.menuButton {
  margin-inline: -6px -10px;
  color: var(--secondary-text);
}

.more {
  padding-block: 8px;
  text-align: center;
}

@media (width < 560px) {
  .selectionBar {
    gap: 10px;
    padding-inline: 12px 0;
  }

  .selectionActions button {
    padding-inline: 10px;
  }
}
