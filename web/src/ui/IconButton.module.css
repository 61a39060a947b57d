/* Zero specificity lets a caller's class override size and colour in any bundle order. */
:where(.iconButton) {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  transition: background-color 120ms;
}

.iconButton:hover,
.iconButton[aria-pressed="true"] {
  background: var(--hover);
}

.iconButton:active {
  background: var(--pressed);
}

.iconButton:is(:disabled, [aria-disabled="true"]) {
  background: none;
  opacity: 0.35;
}
