.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  outline: none;
}

.skipLink {
  position: fixed;
  z-index: 20;
  top: 8px;
  left: 8px;
  padding: 12px 20px;
  border-radius: var(--radius-control);
  background: var(--live-strong);
  color: var(--live-on-strong);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}
