@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Manrope-ExtraBold.ttf');
}

/* The app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: #f0f3f8;
  --surface: #ffffff;
  --surface-variant: #e5eaf2;
  --outline: rgb(16 24 40 / 9%);
  --on-surface: #111a2b;
  --on-surface-variant: #55627a;
  --primary: #4450ce;
  --on-primary: #ffffff;
  --primary-container: #e4e7fc;
  --error: #c62838;
  --on-error: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #070a1a;
    --surface: #11152e;
    --surface-variant: #1c2142;
    --outline: rgb(150 162 255 / 17%);
    --on-surface: #f3f5ff;
    --on-surface-variant: #a3abcf;
    --primary: #919dff;
    --on-primary: #0a0e33;
    --primary-container: #232a5e;
    --error: #ff7a85;
    --on-error: #33060b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
  background: var(--background);
  color: var(--on-surface);
  font:
    500 1rem/1.5 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.6rem;
  margin-bottom: 1.5rem;
  font-size: 1.35rem;
  font-weight: 800;
}

main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 0.9rem;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.15rem;
}

p + h2 {
  margin-top: 0.5rem;
}

h2 + p {
  margin-top: -0.5rem;
}

dt {
  padding-top: 0.75rem;
  border-top: 1px solid var(--outline);
}

dd {
  padding: 0.25rem 0 0.75rem;
  color: var(--on-surface-variant);
  font-size: 0.9rem;
  font-weight: 800;
}

a {
  color: var(--primary);
}

label {
  color: var(--on-surface-variant);
  font-size: 0.85rem;
  font-weight: 800;
}

input {
  accent-color: var(--primary);
}

input:not([type='checkbox']) {
  min-height: 3.125rem;
  padding: 0.8rem 1.25rem;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

label + input {
  margin-top: -0.5rem;
}

::placeholder {
  color: var(--on-surface-variant);
}

:focus-visible {
  outline: 2px solid var(--primary);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
}

.checkbox input {
  flex: none;
  width: 1.4rem;
  height: 1.4rem;
}

.button {
  padding: 0.8rem 1.25rem;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--surface-variant);
  color: var(--on-surface);
}

.button.danger {
  background: var(--error);
  color: var(--on-error);
}

.card {
  padding: 1.5rem;
  border: 1px solid var(--outline);
  border-radius: 1.5rem;
  background: var(--surface);
}

.centered {
  text-align: center;
}

.muted {
  color: var(--on-surface-variant);
}

.error {
  color: var(--error);
}

.code {
  padding: 1rem 0.5rem;
  border-radius: 1rem;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 1.6rem;
  font-weight: 800;
  text-align: center;
  user-select: all;
}
