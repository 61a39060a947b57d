.storage {
  display: grid;
  gap: 6px;
  width: 260px;
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.storage p {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.storage b {
  color: var(--text);
}

@media (width < 560px) {
  .storage {
    width: 100%;
  }
}
