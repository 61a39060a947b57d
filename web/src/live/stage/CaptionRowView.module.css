.row,
.grey,
.marker {
  margin-top: 0.55em;
}

.grey {
  color: var(--stage-muted);
}

.speaker,
.marker {
  font-size: max(var(--font-detail), 0.55em);
  line-height: 1.4;
}

.speaker,
.speaker > button {
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.speaker > button {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
}

.speaker svg {
  font-size: 0.8em;
  opacity: 0;
}

.row:hover .speaker svg {
  opacity: 1;
}

.caption {
  display: block;
  width: 100%;
  border-radius: 4px;
  text-align: start;
  overflow-wrap: anywhere;
  outline-offset: 4px;
}

.caption:hover {
  background: var(--stage-control);
  box-shadow: 0 0 0 4px var(--stage-control);
}

.bookmark {
  margin-left: 0.6em;
  font-size: 0.6em;
}

.marker {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 0.8em 0.2em;
  color: var(--stage-muted);
  text-align: center;
}

.marker::before,
.marker::after {
  content: "";
  flex: 1;
  border-top: 1px dashed;
}
