.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: 14px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  font-size: 0.9375rem;
  text-align: left;
}

.banner > svg {
  flex: none;
  font-size: 1.125rem;
}

.content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-width: 0;
}

.content > :is(button, a) {
  color: inherit;
}

.text {
  flex: 1 1 200px;
}

.title {
  font-weight: 700;
}

.info {
  background: var(--live-soft);
  color: var(--text);
}

.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.danger {
  background: var(--danger-soft);
  color: var(--danger);
}
