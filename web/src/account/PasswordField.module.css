.password {
  position: relative;
}

.password input {
  padding-right: 48px;
}

.password button {
  position: absolute;
  top: 2px;
  right: 2px;
  color: var(--secondary-text);
}
