.layout {
  display: flex;
  min-height: 100dvh;
  background: var(--surface);
}

.introduction {
  --focus-ring: currentColor;

  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: flex-start;
  padding: 28px clamp(32px, 5vw, 80px) 72px;
  background: var(--live-strong);
  color: var(--live-on-strong);
}

.pitch {
  max-width: 520px;
  margin: auto;
}

.wave {
  width: 100%;
  margin-bottom: 32px;
  opacity: 0.6;
}

.headline {
  font-size: clamp(2rem, 3.6vw, 3.25rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.summary {
  margin-top: 16px;
  font-size: var(--font-card-title);
}

.main {
  align-items: center;
  justify-content: center;
  padding: 32px var(--page-padding);
}

@media (width < 820px) {
  .layout {
    flex-direction: column;
  }

  .introduction {
    flex: none;
    padding: 10px var(--page-padding);
  }

  .pitch {
    display: none;
  }

  .main {
    justify-content: flex-start;
  }
}
