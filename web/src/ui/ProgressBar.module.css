.track {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--divider);
}

.fill {
  height: 100%;
  border-radius: inherit;
  background: var(--section-accent);
  transition: width 300ms;
}
