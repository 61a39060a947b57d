/* Colours, radii and type sizes come from the design tokens; see plugins/designTokens.ts. */
@layer reset {
  :root {
    --page-padding: clamp(16px, 3vw, 32px);
    --focus-ring: var(--live-accent);
    --hover: color-mix(in srgb, currentColor 9%, transparent);
    --pressed: color-mix(in srgb, currentColor 18%, transparent);
    --shadow-card: 0 1px 2px var(--shadow);
    --shadow-overlay: 0 2px 6px var(--shadow), 0 12px 40px var(--shadow);

    background: var(--canvas);
    color: var(--text);
    accent-color: var(--live-accent);
    font-family:
      -apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, system-ui, sans-serif;
    line-height: 1.4;
    overflow-wrap: anywhere;
  }

  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
  }

  h1,
  h2,
  h3 {
    line-height: 1.2;
  }

  h1 {
    font-size: var(--font-screen-title);
    font-weight: 800;
    letter-spacing: -0.02em;
  }

  ul,
  ol,
  fieldset,
  legend {
    min-width: 0;
    padding: 0;
    border: 0;
    list-style: none;
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    overflow-wrap: normal;
    cursor: pointer;
  }

  button:is(:disabled, [aria-disabled="true"]) {
    cursor: default;
  }

  a {
    border-radius: 4px;
    color: var(--live-accent);
    font-weight: 600;
  }

  mark {
    border-radius: 3px;
    background: var(--highlight);
    color: var(--on-highlight);
  }

  ::placeholder {
    color: var(--secondary-text);
    opacity: 1;
  }

  :focus-visible {
    outline: 2px solid var(--focus-ring);
    outline-offset: 2px;
  }

  .kicker {
    font-size: var(--font-section-header);
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
