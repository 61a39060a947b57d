.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 14px 20px;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row:hover,
.row:has(:checked) {
  background: color-mix(in srgb, var(--live-soft) 30%, transparent);
}

/* Controls sit above the title link, which covers the row. */
.row > :is(button, label) {
  position: relative;
  z-index: 1;
}

.summary {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.summary [role="progressbar"] {
  max-width: 360px;
  margin-top: 4px;
}

.title {
  color: var(--text);
  font-size: var(--font-row-title);
  text-decoration: none;
  outline: none;
}

.title::after {
  content: "";
  position: absolute;
  inset: 0;
  border-radius: var(--radius-card);
}

.title:focus-visible::after {
  outline: 2px solid var(--focus-ring);
  outline-offset: -3px;
}

.detail,
.duration {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.detail [data-status]:not([data-status="ready"]) {
  color: var(--section-accent);
  font-weight: 600;
}

.row .detail [data-status="failed"] {
  color: var(--danger);
}

.cause {
  composes: detail;
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.duration {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.match {
  margin-top: 2px;
  font-size: 0.9375rem;
}

.inlineDuration {
  display: none;
}

@media (width < 560px) {
  .row {
    gap: 10px;
    padding-inline: 12px;
  }

  .duration,
  .row:has(> label) > [data-section] {
    display: none;
  }

  .inlineDuration {
    display: inline;
  }
}
