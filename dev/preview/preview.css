html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. These are an iPhone's insets. */
[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.camera-input {
  position: absolute;
  inset: 0;
  cursor: pointer;
  opacity: 0;
}

.date-input {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  color-scheme: light dark;
  font: 15px 'PlusJakartaSans-Regular';
}

.document-page {
  width: 100%;
  margin-bottom: 8px;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
