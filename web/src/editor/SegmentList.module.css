.scroller {
  flex: 1;
  overflow: hidden auto;
  overflow-anchor: none;
  contain: strict;
}

.list {
  position: relative;
}

.item {
  position: absolute;
  width: 100%;
  border-bottom: 1px solid var(--divider);
}

.gap {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
  color: var(--secondary-text);
  font-size: var(--font-detail);
  font-weight: 600;
  text-align: center;
}

.gap::before,
.gap::after {
  content: "";
  flex: 1;
  border-top: 1px dashed var(--outline);
}

.scroller + .follow {
  position: absolute;
  bottom: 16px;
  left: 50%;
  border-radius: var(--radius-pill);
  box-shadow: var(--shadow-overlay);
  translate: -50%;
}
