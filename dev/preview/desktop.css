.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 64px;
  background: #dde2ec;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b1220;
  border-radius: 56px;
  background: #0b1220;
  box-shadow: 0 24px 64px rgb(11 18 32 / 30%);
}

@media (max-height: 780px) {
  .phone-frame {
    height: min(844px, 125vh - 60px);
    scale: 0.8;
  }
}

.guide {
  width: 470px;
  max-height: 100vh;
  overflow: auto;
  color: #16233f;
  font: 14px/21px 'PlusJakartaSans-Regular';
  overflow-wrap: anywhere;
}

@media (max-width: 980px) {
  .guide {
    display: none;
  }
}

.guide :is(h1, h2, th, b, button) {
  font-family: 'PlusJakartaSans-Bold';
  font-weight: normal;
}

.guide h1 {
  margin: 0 0 8px;
  font-size: 28px;
  line-height: 34px;
}

.guide h2 {
  margin: 22px 0 6px;
  font-size: 17px;
}

.guide p {
  margin: 0;
}

.guide a {
  color: inherit;
}

.guide table {
  width: 100%;
  padding: 8px;
  border-radius: 14px;
  background: #fff;
  font-size: 13px;
  text-align: left;
}

.guide :is(th, td) {
  padding: 3px 6px;
}

.guide td {
  user-select: all;
}

.guide form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  margin-top: 8px;
}

.guide :is(input, button) {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font-size: inherit;
}

.guide input {
  font-family: inherit;
}

.guide button {
  background: #24375c;
  color: #fff;
  cursor: pointer;
}
