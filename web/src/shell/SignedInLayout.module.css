.layout {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.viewportHeight {
  height: 100dvh;
}

@media (width >= 860px) and (height >= 520px) {
  .layout:has([data-fills-viewport]) {
    height: 100dvh;
  }
}
