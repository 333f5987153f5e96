.avatar {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 34px;
  font-weight: 700;
  object-fit: cover;
}

.interests {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
}
