.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 1080px;
  margin: 0 auto;
  padding: 28px var(--page-padding) 48px;
}

.narrow {
  max-width: 780px;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.subtitle {
  margin-top: 4px;
  color: var(--secondary-text);
}
