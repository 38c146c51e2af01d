@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('{{.HeadingFontURL}}');
}

:root {
  color-scheme: light dark;
  --background: #f7f5f2;
  --surface: #ffffff;
  --on-surface: #14201f;
  --on-surface-variant: #566462;
  --outline-variant: #e2ded8;
  --primary: #0b6b6b;
  --primary-container: #dcf1ef;
  --on-primary-container: #064444;
  --warning: #7a4e00;
  --warning-container: #fbefd5;
  --brand: #0a5555;
  --on-brand: #f6e9e1;
  --heading-font: Fraunces, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1514;
    --surface: #182221;
    --on-surface: #edf2f1;
    --on-surface-variant: #9fb1ae;
    --outline-variant: #2a3736;
    --primary: #5ed4d4;
    --primary-container: #143d3c;
    --on-primary-container: #bff0ed;
    --warning: #f2c879;
    --warning-container: #3a2d10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 672px;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--background);
  color: var(--on-surface);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}

a {
  color: var(--primary);
  text-underline-offset: 3px;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  justify-content: space-between;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  font: 600 1.5rem var(--heading-font);
}

.brand svg {
  width: 44px;
  padding: 4px;
  border-radius: 12px;
  background: var(--brand);
  fill: var(--on-brand);
}

nav {
  display: flex;
  flex-wrap: wrap;
}

nav a {
  padding: 12px;
  border-radius: 16px;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

nav a[aria-current='page'] {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

h1 {
  margin: 40px 0 12px;
  font: 600 2rem/1.2 var(--heading-font);
}

h2 {
  font: 600 1.1875rem/1.25 var(--heading-font);
}

.summary {
  margin-bottom: 24px;
  color: var(--on-surface-variant);
  font-size: 1.0625rem;
}

section {
  margin-top: 12px;
  padding: 20px;
  border: 1px solid var(--outline-variant);
  border-radius: 18px;
  background: var(--surface);
}

section.warning {
  border-color: transparent;
  background: var(--warning-container);
  color: var(--warning);
}

section.warning a {
  color: inherit;
}

section > * + *,
dd + dt {
  margin-top: 12px;
}

ul,
ol {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--primary);
}

dt,
strong {
  font-weight: 600;
}

dd,
footer {
  color: var(--on-surface-variant);
}

footer {
  margin-top: 32px;
  text-align: center;
}
