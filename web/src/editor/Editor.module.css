.editor {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1600px;
  min-height: 0;
  margin: 0 auto;
  padding: 20px var(--page-padding) 24px;
}

.columns,
.sidebar,
.panels {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 0;
}

.sidebar {
  display: contents;
}

.panels {
  order: 1;
}

.segments {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  height: 75dvh;
  min-height: 360px;
}

@media (width >= 860px) and (height >= 520px) {
  .columns {
    flex: 1;
    flex-direction: row;
    gap: 24px;
  }

  /* The padding keeps card shadows inside the scroll areas. */
  .sidebar,
  .panels {
    position: relative;
    margin: -4px;
    padding: 4px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .sidebar {
    display: flex;
    flex: none;
    width: clamp(340px, 35%, 560px);
  }

  /* The panels scroll under the player, unless it leaves them too little height. */
  .sidebar > .panels {
    flex: 1 0 160px;
  }

  .sidebar > *,
  .panels > * {
    flex: none;
  }

  .segments {
    flex: 1;
    height: auto;
    min-height: 0;
  }
}

.toolbar {
  display: flex;
  flex: none;
  align-items: center;
  padding: 2px 6px 2px 20px;
  border-bottom: 1px solid var(--divider);
  color: var(--secondary-text);
}

.toolbar h2 {
  margin-right: auto;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.heading {
  flex: 1 1 320px;
  min-width: 0;
}

.title {
  display: flex;
  align-items: center;
  gap: 4px;
}

.title h1 {
  display: -webkit-box;
  overflow: hidden;
  font-size: var(--font-hero-title);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.title button {
  margin-block: -6px;
  color: var(--secondary-text);
}

.detail {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.save {
  min-width: 98px;
}

@media (width < 560px) {
  .actions {
    flex: 1;
  }

  .actions > .detail {
    flex-basis: 100%;
  }

  .actions > .save {
    flex: 1;
  }
}
