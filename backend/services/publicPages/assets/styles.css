@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('plex-400.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('plex-600.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 400;
  font-display: swap;
  src: url('plex-arabic-400.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 600;
  font-display: swap;
  src: url('plex-arabic-600.ttf');
}

:root {
  color-scheme: light dark;
  --navy: #0a1628;
  --gold: #d4af37;
  --on-navy: #f8fafc;
  --navy-raised: #27334a;
  --page: #f8fafc;
  --card: #ffffff;
  --border: #e5e7eb;
  --control-border: #626b79;
  --heading: #0a1628;
  --body: #1e293b;
  --secondary: #4b5563;
  --accent: #0a1628;
  --on-accent: #ffffff;
  --marker: #9a7815;
  --tint: #fbf7ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #08111f;
    --card: #111c31;
    --border: #27334a;
    --control-border: #94a3b8;
    --heading: #f8fafc;
    --body: #d0d7e2;
    --secondary: #a8b3c3;
    --accent: #d4af37;
    --on-accent: #0a1628;
    --marker: #d4af37;
    --tint: #1d2436;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.55 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

body:lang(ar) {
  font-family: 'IBM Plex Sans Arabic', 'IBM Plex Sans', system-ui, sans-serif;
  line-height: 1.8;
}

a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}
a:active,
summary:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 3px solid var(--marker);
  outline-offset: 2px;
}

.column {
  width: 100%;
  max-width: 40rem;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  background: var(--navy);
  border-bottom: 3px solid var(--gold);
  color: var(--on-navy);
}
header .column {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding-block: 16px;
}
.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 600;
}
.brand img {
  width: 34px;
  height: 34px;
}

.languages {
  position: relative;
  margin-inline-start: auto;
}
.languages summary {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--navy-raised);
  cursor: pointer;
}
.languages summary::-webkit-details-marker {
  display: none;
}
.languages summary::after {
  content: '';
  width: 8px;
  height: 8px;
  border: solid var(--gold);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}
.languages nav {
  position: absolute;
  inset-block-start: calc(100% + 8px);
  inset-inline-end: 0;
  z-index: 1;
  min-width: 12rem;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 12px 32px rgb(0 0 0 / 25%);
}
.languages a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 8px;
  color: var(--heading);
  text-decoration: none;
}
.languages a[aria-current='true'] {
  background: var(--tint);
  font-weight: 600;
}

main {
  display: grid;
  flex: 1;
  gap: 16px;
  align-content: start;
  padding-block: 32px 24px;
}
h1,
h2 {
  color: var(--heading);
  font-weight: 600;
  line-height: 1.3;
  text-wrap: balance;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.125rem;
}
.introduction {
  margin-block: -4px 8px;
  color: var(--secondary);
}

section {
  display: grid;
  gap: 12px;
  padding: 20px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
section.highlight {
  border-color: var(--gold);
  background: var(--tint);
}

ul,
ol {
  display: grid;
  gap: 12px;
  padding-inline-start: 20px;
}
li::marker {
  color: var(--marker);
}
ol {
  padding: 0;
  list-style: none;
}
ol li {
  position: relative;
  padding-inline-start: 2.5rem;
  counter-increment: step;
}
ol li::before {
  content: counter(step);
  position: absolute;
  inset-inline-start: 0;
  width: 1.625rem;
  border-radius: 50%;
  background: var(--gold);
  color: var(--navy);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.625rem;
  text-align: center;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  color: var(--heading);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  margin-block-end: 8px;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-block: 12px 4px;
}
.stores:empty {
  display: none;
}
.stores .button {
  flex: 1 1 7.5rem;
}

address {
  display: grid;
  justify-items: start;
  color: var(--heading);
  font-style: normal;
  font-weight: 600;
}
address a,
footer a {
  display: flex;
  align-items: center;
  min-height: 44px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  justify-content: center;
  padding-block-end: 16px;
  font-size: 0.875rem;
}
