.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
}

.tile {
  display: grid;
  align-content: space-between;
  align-items: end;
  gap: 20px;
  padding: 24px;
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-card);
  text-decoration: none;
  transition:
    translate 150ms,
    box-shadow 150ms;
}

.tile:hover {
  box-shadow: var(--shadow-overlay);
  translate: 0 -2px;
}

.liveTile {
  composes: tile;
  flex: 2 1 400px;
  grid-template-columns: minmax(0, 1fr) auto;
  background: var(--live-strong);
  color: var(--live-on-strong);
}

.fileTile {
  composes: tile;
  flex: 1 1 200px;
  background: var(--file-soft);
  color: var(--file-accent);
}

.fileTile svg {
  font-size: 44px;
}

.fileTile b {
  color: var(--text);
}

.wave {
  grid-column: 1 / -1;
  width: 100%;
  opacity: 0.65;
}

.caption {
  display: grid;
}

.caption b {
  font-size: var(--font-hero-title);
  letter-spacing: -0.01em;
}

.microphone {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--live-on-strong);
  color: var(--live-strong);
  font-size: 22px;
}
