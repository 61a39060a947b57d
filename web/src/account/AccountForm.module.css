.form {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 400px;
}

.description {
  margin-top: 8px;
  color: var(--secondary-text);
}

.footer {
  display: grid;
  justify-items: center;
  gap: 14px;
  color: var(--secondary-text);
  text-align: center;
}
