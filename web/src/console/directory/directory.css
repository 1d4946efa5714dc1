.directory-filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.directory-filters > :first-child {
  flex: 1 1 240px;
}
.directory-views {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.directory-views button {
  min-height: 48px;
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}
.directory-views button:hover {
  background: var(--tint);
}
.directory-views button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.directory-table {
  position: relative;
  padding-block: 8px;
  overflow-x: auto;
}
.directory-table .muted {
  font-weight: 400;
}
.directory-phone {
  white-space: nowrap;
}
.directory-badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.directory-actions {
  display: flex;
  justify-content: flex-end;
  gap: 4px;
}
.directory-field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px;
}
