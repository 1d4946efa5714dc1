.alerts-page {
  display: grid;
  grid-template-columns: 316px minmax(0, 1fr);
  height: 100%;
}
.alerts-page .workspace {
  padding-left: 4px;
}

.queue {
  display: flex;
  flex-direction: column;
  min-height: 0;
  padding: 16px 4px 8px 8px;
}
.queue h2 {
  padding: 0 12px 4px;
}
.queue ul {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* The browser skips layout and paint for rows outside the viewport. */
.queue-item {
  padding: 5px 8px;
  content-visibility: auto;
  contain-intrinsic-size: auto 112px;
}
.queue-continuation {
  padding-left: 28px;
}

.queue-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  width: 100%;
  padding: 12px 16px;
  border: 2px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  text-align: left;
  cursor: pointer;
  scroll-margin: 8px;
}
.queue-row:hover {
  background: #fcfdfa;
}
.queue-row:focus-visible {
  outline-offset: 1px;
}
.queue-row[aria-current='true'] {
  border-color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}
.queue-alarming {
  border-color: #f3b4b4;
}
.queue-alarming[aria-current='true'] {
  border-color: var(--panic);
  box-shadow: inset 0 0 0 1px var(--panic);
}

.queue-name {
  flex: 1;
  overflow: hidden;
  font: 600 1.0625rem/1.4 var(--heading-font);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.queue-alarming .queue-name::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--panic);
  content: '';
}

.shortcuts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.shortcuts kbd {
  display: inline-block;
  width: 26px;
  margin-right: 6px;
  text-align: center;
}

@media (width < 720px) {
  .alerts-page {
    grid-template: 220px auto / minmax(0, 1fr);
    height: auto;
  }
  .alerts-page .workspace {
    padding-left: 16px;
  }
}
