.frame {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

/* Captions fade as they scroll under the status row. */
.frame::after {
  content: "";
  position: absolute;
  inset: 0 0 auto;
  height: 14px;
  background: linear-gradient(var(--stage-background), transparent);
  pointer-events: none;
}

.scroller {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden auto;
  outline-offset: -3px;
  scrollbar-width: thin;
}

/* Anchoring would scroll up as old rows are dropped, which reads as the user scrolling. */
.following {
  overflow-anchor: none;
}

.earlierButton {
  display: block;
  min-height: 44px;
  margin: auto;
  padding: 0 20px;
  border-radius: var(--radius-pill);
  background: var(--stage-control);
  font-size: 1rem;
}

.content {
  margin-top: auto;
  padding: 16px var(--stage-inset) 0.7em;
}

.waiting {
  color: var(--stage-muted);
}

.pausePill,
.jumpPill {
  position: absolute;
  z-index: 1;
  inset-inline: 0;
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  max-width: calc(100% - 32px);
  min-height: 44px;
  margin: auto;
  padding: 0 20px;
  border-radius: var(--radius-pill);
  background: var(--stage-text);
  color: var(--stage-background);
  font-weight: 700;
  box-shadow: 0 0 0 4px var(--stage-background);
}

.pausePill {
  top: 4px;
}

.jumpPill {
  bottom: 16px;
}
