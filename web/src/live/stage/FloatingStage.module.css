.window {
  display: flex;
  height: 100dvh;
}
