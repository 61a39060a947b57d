.stage {
  /* The captions keep a readable line length on a wide screen. */
  --stage-inset: max(var(--page-padding), (100% - 1100px) / 2);

  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  background: var(--stage-background);
  color: var(--stage-text);
}

.banner {
  margin: 0 var(--stage-inset) 8px;
}

/* It takes no height, so an alert covers the oldest captions instead of moving them. */
.alertRegion {
  z-index: 2;
  display: flex;
  align-items: flex-start;
  height: 0;
  padding-inline: 16px;
  justify-content: center;
  pointer-events: none;
}

.alert {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 20px;
  border-radius: var(--radius-pill);
  background: var(--highlight);
  color: var(--on-highlight);
  font-size: var(--font-row-title);
  font-weight: 700;
  box-shadow: var(--shadow-overlay);
}

/* Slower than the three flashes a second that WCAG allows; a steady frame with reduced motion. */
.flash {
  position: absolute;
  inset: 0;
  border: 10px solid;
  pointer-events: none;
  animation: pulse 800ms ease-in-out infinite;
}

.attention {
  color: #ffc400;
}

.warning {
  color: var(--stage-danger);
}

@keyframes pulse {
  50% {
    opacity: 0.15;
  }
}
