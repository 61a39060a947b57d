.job {
  display: grid;
  gap: 16px;
  padding: 20px;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}

.heading {
  flex: 1 1 180px;
}

.heading h2 {
  font-size: var(--font-row-title);
}

.heading p {
  margin-top: 2px;
  color: var(--section-accent);
  font-size: var(--font-detail);
  font-weight: 600;
}

.heading [data-stage="failed"] {
  color: var(--danger);
}

.steps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;
  color: var(--secondary-text);
  font-size: var(--font-section-header);
  overflow-wrap: normal;
}

.steps span {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 6px;
}

.steps svg {
  flex: none;
  font-size: 10px;
}

.steps [aria-current] {
  color: var(--text);
  font-weight: 700;
}

.message {
  color: var(--secondary-text);
}
