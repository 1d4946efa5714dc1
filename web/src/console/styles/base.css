:root {
  --primary: #1b5e35;
  --primary-pressed: #113d22;
  --accent: #2d8c55;
  --tint: #eaf3de;
  --background: #f9f5f0;
  --surface: #fff;
  --border: #e3ede0;
  --control-border: #7d9183;
  --text: #1a2e20;
  --muted: #566a5c;
  --panic: #dc2626;
  --error: #b91c1c;
  --error-background: #fef2f2;
  --warning: #a85800;
  --warning-background: #fffbeb;
  --success: #15803d;
  --success-background: #f0fdf4;
  --shadow: 0 4px 16px rgb(27 94 53 / 7%);
  --heading-font: 'Work Sans', system-ui, sans-serif;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}

h1,
h2,
h3 {
  font-family: var(--heading-font);
  font-weight: 600;
  line-height: 1.2;
}

h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.5rem;
}
h3 {
  font-size: 1.125rem;
}
strong {
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
}
svg {
  flex: none;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

kbd {
  padding: 0 6px;
  border: 1px solid currentcolor;
  border-radius: 6px;
  font:
    600 0.75rem/1.5 Figtree,
    system-ui,
    sans-serif;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.numeric {
  font-variant-numeric: tabular-nums;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row-between {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.section-title {
  color: var(--muted);
  font:
    600 0.8125rem/1.4 Figtree,
    system-ui,
    sans-serif;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
  }
}
