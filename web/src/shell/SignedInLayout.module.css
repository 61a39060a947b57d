.layout {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.viewportHeight {
  height: 100dvh;
}
