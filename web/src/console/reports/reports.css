.report-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 16px;
}
@media (max-width: 900px) {
  .report-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
.report-column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.report-filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.report-table {
  padding-block: 8px;
  overflow-x: auto;
}
.report-table a {
  display: block;
  padding-block: 12px;
  color: var(--primary);
}
.report-unbroken {
  white-space: nowrap;
}
.report-institutions {
  display: grid;
  margin-inline: -10px;
}
.report-institutions button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
  padding: 8px 10px;
  border: 0;
  border-radius: 12px;
  background: none;
  text-align: left;
  cursor: pointer;
}
.report-institutions button:is(:hover, [aria-pressed='true']) {
  background: var(--tint);
}
.report-institutions .muted {
  display: block;
}
.report-text {
  line-height: 1.6;
  white-space: pre-wrap;
}
.report-facts,
.report-facts dd,
.report-attachments {
  margin: 0;
  padding: 0;
}
.report-attachment {
  padding-block: 12px;
  border-top: 1px solid var(--border);
}
.report-attachment :is(img, video) {
  align-self: start;
  max-width: 100%;
  max-height: 70vh;
  border-radius: 12px;
}
