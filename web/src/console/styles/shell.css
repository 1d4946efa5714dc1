.shell {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
.shell > main {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: auto;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 8px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.top-bar nav {
  flex: 1 1 auto;
}
.top-bar nav a {
  padding: 10px 18px;
  border: 1px solid var(--border);
  border-radius: 24px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.top-bar nav a:hover {
  background: var(--tint);
}
.top-bar nav a[aria-current='page'] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 600 1.125rem var(--heading-font);
}

.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 14px;
  padding: 10px 20px;
}
.banner.tone-critical {
  padding: 18px 20px;
  font-size: 1.125rem;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 20px;
}
.sign-in form {
  gap: 16px;
  width: min(420px, 100%);
  padding: 32px;
}
