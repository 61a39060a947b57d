.panel {
  position: relative;
  flex: 0 0 448px;
  padding: 8px 20px 24px;
  border-left: 1px solid var(--divider);
  overflow-y: auto;
  background: var(--surface);
  color: var(--text);
  outline: none;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 -10px 8px 0;
}

.header h2 {
  font-size: var(--font-card-title);
}

@media (width < 800px) {
  .panel {
    flex-basis: 45%;
    border-left: 0;
  }
}
