.response-summary {
  display: grid;
  grid-template-columns: 2fr 1fr 1fr;
  gap: 16px;
}
@media (width < 900px) {
  .response-summary {
    grid-template-columns: 1fr;
  }
}
.headline-figure {
  margin-right: 6px;
  font: 700 2.75rem/1.1 var(--heading-font);
}

.result-bar {
  display: flex;
  gap: 2px;
  height: 12px;
  overflow: hidden;
  border-radius: 6px;
  background: var(--border);
}
.result-on-time {
  background: var(--accent);
}
.result-late {
  background: #e9a23b;
}
.result-no-arrival {
  background: var(--error);
}
.result-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
  padding: 0;
  list-style: none;
}
.result-legend span {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin-right: 8px;
  border-radius: 4px;
}
.daily-share {
  display: grid;
  grid-template-columns: 3.5rem minmax(60px, 220px);
  align-items: center;
}
