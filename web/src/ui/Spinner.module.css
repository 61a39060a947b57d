.spinner {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  border: 0.14em solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 0.9s linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
