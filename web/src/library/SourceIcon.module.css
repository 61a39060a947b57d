.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--section-soft);
  color: var(--section-accent);
  font-size: 18px;
}
