.header {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  padding: 0 var(--page-padding);
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.navigation {
  display: flex;
  flex: 1;
  margin-right: -14px;
}

.link {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 62px;
  padding: 3px 14px 0;
  border-bottom: 3px solid transparent;
  border-radius: 0;
  color: var(--secondary-text);
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -4px;
}

.link:hover {
  color: var(--text);
}

.link[aria-current] {
  border-color: currentColor;
  color: var(--live-accent);
}

.link:last-child {
  margin-left: auto;
}

.liveBadge {
  padding: 1px 8px;
  border-radius: var(--radius-pill);
  background: var(--conversation-soft);
  color: var(--conversation-accent);
  font-size: var(--font-section-header);
}

.liveBadge:not([data-tone="normal"]) {
  background: var(--danger-soft);
  color: var(--danger);
}

@media (width < 700px) {
  .header {
    padding-top: 4px;
  }

  .navigation {
    flex-basis: 100%;
    flex-wrap: wrap;
    justify-content: space-between;
    margin: 0;
  }

  .link {
    gap: 4px;
    min-height: 44px;
    padding-inline: 2px;
    font-size: var(--font-detail);
  }

  .link:last-child {
    margin-left: 0;
  }

  .liveBadge {
    padding-inline: 5px;
  }
}
