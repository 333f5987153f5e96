@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #24375c;
  --on-primary: #fff;
  --header: #24375c;
  --accent: #f2c14e;
  --background: #f4f6fa;
  --surface: #fff;
  --surface-muted: #edf0f6;
  --text: #16233f;
  --text-secondary: #586784;
  --border: #d5dce9;
  --success: #146c45;
  --success-surface: #dff5e9;
  --warning: #7a4e00;
  --warning-surface: #fdf1d0;
  --danger: #b42a24;
  --danger-surface: #fde7e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #f2c14e;
    --on-primary: #16233f;
    --header: #22345a;
    --background: #0e1524;
    --surface: #182238;
    --surface-muted: #233049;
    --text: #eef2fa;
    --text-secondary: #9fadc8;
    --border: #34446a;
    --success: #6fdca5;
    --success-surface: #123526;
    --warning: #f2c14e;
    --warning-surface: #3a2f10;
    --danger: #ff9b94;
    --danger-surface: #40191a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  justify-content: center;
  padding: 28px 20px 84px;
  border-radius: 0 0 32px 32px;
  background:
    repeating-radial-gradient(
      circle at 92% 0,
      transparent 0 21px,
      #ffffff14 22px,
      transparent 23px
    ),
    var(--header);
  color: #fff;
  font-size: 17px;
  font-weight: 700;
}

header a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  text-decoration: none;
}

header img {
  flex: none;
  border-radius: 50%;
  object-fit: cover;
}

main {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  max-width: 560px;
  margin: -60px auto 0;
  padding: 0 16px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 12px 16px 24px;
  font-size: 13px;
}

footer a {
  padding: 11px 12px;
}

h1 {
  font-size: min(26px, 7vw);
  line-height: 1.25;
  letter-spacing: -0.4px;
}

h2 {
  font-size: 17px;
  line-height: 23px;
}

small {
  display: block;
  font-size: 13px;
  line-height: 18px;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 2px solid var(--text-secondary);
}

a:active,
button:active {
  opacity: 0.7;
}

label {
  display: grid;
  gap: 8px;
  font-size: 13px;
  font-weight: 700;
  text-align: left;
}

input:not([type='checkbox']) {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font:
    16px 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
}

.card {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
  padding: 24px 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 16px #16233f0f;
}

.centered {
  text-align: center;
  text-wrap: balance;
}

.multiline {
  white-space: pre-line;
}

.icon {
  width: 50%;
  height: 50%;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-bottom: 8px;
  text-align: center;
  text-wrap: balance;
}

.message .icon-circle {
  width: 88px;
  height: 88px;
  margin: 20px 0 24px;
  outline: 1px solid var(--border);
  outline-offset: 14px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  text-decoration: none;
}

.secondary {
  color: var(--text-secondary);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px;
}

.chip {
  display: inline-block;
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--surface-muted);
  font-size: 13px;
  font-weight: 700;
}

.muted {
  background: var(--surface-muted);
  color: var(--text);
}

.success {
  background: var(--success-surface);
  color: var(--success);
}

.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.danger {
  background: var(--danger-surface);
  color: var(--danger);
}
