.region {
  position: fixed;
  z-index: 10;
  inset: auto 12px 24px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  pointer-events: none;
}

.toast {
  --focus-ring: currentColor;

  display: flex;
  align-items: center;
  gap: 12px;
  max-width: min(100%, 600px);
  padding: 6px 6px 6px 18px;
  border-radius: var(--radius-card);
  background: var(--text);
  color: var(--surface);
  box-shadow: var(--shadow-overlay);
  font-weight: 500;
  pointer-events: auto;
  animation: enter 180ms ease-out;
}

.toast > svg {
  flex: none;
}

.action {
  flex: none;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 8px;
  font-weight: 700;
  text-decoration: underline;
}

@keyframes enter {
  from {
    translate: 0 16px;
  }
}
