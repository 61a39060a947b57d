.player {
  --focus-ring: currentColor;

  overflow: clip;
  border-radius: var(--radius-card);
  background: var(--section-strong);
  color: var(--section-on-strong);
  box-shadow: var(--shadow-card);
}

.body {
  display: grid;
  gap: 6px;
  padding: 20px 20px 10px;
}

.scrubber {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: clamp(56px, 11dvh, 104px);
  border-radius: 4px;
}

.scrubber.compact {
  height: 32px;
}

.scrubber:has(:focus-visible) {
  outline: 2px solid var(--focus-ring);
  outline-offset: 4px;
}

.scrubber span {
  width: 3px;
  min-height: 3px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.42;
}

.scrubber .played {
  opacity: 1;
}

.scrubber input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.times {
  display: flex;
  justify-content: space-between;
  font-size: var(--font-detail);
  font-variant-numeric: tabular-nums;
}

.controls {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 20px;
}

.play {
  width: 64px;
  height: 56px;
  font-size: 32px;
}

.speed,
.mute {
  display: grid;
  place-items: center;
  width: 52px;
  height: 44px;
  border-radius: var(--radius-control);
}

.speed {
  font-size: 1rem;
  font-weight: 700;
}

.speed:hover {
  background: var(--hover);
}

.video {
  position: relative;
  aspect-ratio: 16 / 9;
  background: var(--scrim);
  container-type: inline-size;
}

.video video {
  position: absolute;
  width: 100%;
  height: 100%;
}

.caption {
  position: absolute;
  inset: auto 3% 4%;
  width: fit-content;
  margin-inline: auto;
  padding: 0.15em 0.5em;
  border-radius: 6px;
}

.video .fullScreen {
  position: absolute;
  top: 8px;
  right: 8px;
  background: var(--scrim);
}
