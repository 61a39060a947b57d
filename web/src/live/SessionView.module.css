.view {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

@media (width < 800px) {
  .view {
    flex-direction: column;
  }
}
