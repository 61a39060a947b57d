.scroller {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 420px) minmax(0, 1fr);
  gap: 24px;
}

.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
}

.preview {
  display: flex;
  flex-direction: column;
  padding: clamp(20px, 3vw, 36px);
  border-radius: var(--radius-card);
  box-shadow: 0 0 0 1px var(--divider);
}

.wave {
  display: grid;
  flex: 1;
  align-items: center;
  padding-bottom: 24px;
  opacity: 0.35;
}

@media (width < 800px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .preview {
    display: none;
  }
}
