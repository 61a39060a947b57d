.dialog {
  --surface: var(--stage-control);
  --text: var(--stage-text);
  --secondary-text: var(--stage-text);

  display: grid;
  grid-template-rows: auto 1fr;
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: clamp(24px, 5vw, 72px);
  border: 0;
  border-radius: 0;
  background: var(--stage-background);
}

.dialog h2 {
  color: var(--stage-muted);
  font-size: clamp(1.375rem, 3vw, 2.25rem);
}

.text {
  margin-block: auto;
  font-size: clamp(1.75rem, 2.2vw + 3vh, 5rem);
  font-weight: 500;
  line-height: 1.25;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
