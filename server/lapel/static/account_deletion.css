ul {
  display: grid;
  gap: 6px;
  padding: 8px 0 0 20px;
}

.error {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 700;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-size: 15px;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.button.destructive {
  background: var(--danger);
  color: var(--surface);
}
