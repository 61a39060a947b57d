.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 0 var(--stage-inset);
}

.meter {
  display: flex;
  flex: none;
  align-items: center;
  gap: 3px;
}

.meter > span {
  width: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.3;
}

.meter > .litBar {
  opacity: 1;
}

.activity {
  flex: 1;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.badge {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 7px;
  min-height: 30px;
  padding: 0 12px;
  border-radius: var(--radius-pill);
  background: var(--stage-control);
  font-size: var(--font-detail);
  font-weight: 700;
}

.normal {
  color: var(--stage-normal);
}

.warning {
  color: var(--stage-warning);
}

.danger {
  color: var(--stage-danger);
}

@media (width < 520px) {
  .optionalLabel {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}
