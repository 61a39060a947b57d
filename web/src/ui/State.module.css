.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  margin: auto;
  padding: 56px 24px;
  text-align: center;
}

.icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--live-soft);
  color: var(--live-accent);
  font-size: 34px;
}

.errorIcon {
  background: var(--danger-soft);
  color: var(--danger);
}

.title {
  font-size: 1.375rem;
}

.message {
  max-width: 44ch;
  text-wrap: balance;
  color: var(--secondary-text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 16px;
}

.placeholderRow {
  display: grid;
  gap: 10px;
  padding: 20px;
  animation: pulse 1s ease-in-out infinite alternate;
}

.placeholderRow + .placeholderRow {
  border-top: 1px solid var(--divider);
}

.placeholderRow::before,
.placeholderRow::after {
  content: "";
  width: 45%;
  height: 14px;
  border-radius: 7px;
  background: var(--divider);
}

.placeholderRow::after {
  width: 25%;
  height: 10px;
}

.placeholderRow:nth-child(odd)::before {
  width: 60%;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
