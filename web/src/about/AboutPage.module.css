.term {
  font-weight: 600;
}

.detail {
  color: var(--secondary-text);
  font-size: 0.9375rem;
}
