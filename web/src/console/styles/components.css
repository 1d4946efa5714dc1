.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 6px 18px;
  border: 0;
  border-radius: 16px;
  font-weight: 600;
  line-height: 1.2;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  filter: brightness(0.85);
}
.button:disabled {
  opacity: 0.55;
  cursor: default;
}
.button-primary {
  background: var(--primary);
  color: #fff;
}
.button-secondary {
  background: var(--tint);
  color: var(--primary);
}
.button-danger {
  background: var(--panic);
  color: #fff;
}
.button-plain {
  padding: 6px 12px;
  background: transparent;
  color: var(--primary);
}
.button-plain:hover {
  background: var(--tint);
  filter: none;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 10px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: 14px;
  font-size: 0.9375rem;
}
.notice > svg {
  margin-top: 2px;
}
.notice > div {
  flex: 1;
  min-width: 0;
}

.tone-neutral {
  background: #f1eee8;
  color: #44554a;
}
.tone-success {
  background: var(--tint);
  color: var(--primary);
}
.tone-warning {
  background: var(--warning-background);
  color: var(--warning);
}
.tone-error {
  background: var(--error-background);
  color: var(--error);
}
.tone-critical {
  background: var(--error);
  color: #fff;
}

.card {
  padding: 18px 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field > label,
.choices > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
}
.field > textarea {
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
}

.choices {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
.choices > legend {
  margin-bottom: 6px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--tint);
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}
.choice .muted {
  display: block;
}

.dialog {
  width: min(540px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: inherit;
}
.dialog::backdrop {
  background: rgb(26 46 32 / 45%);
}
.dialog-actions {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1280px;
  margin: 0 auto;
  padding: 24px;
}

.table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 12px 10px;
  text-align: left;
}
.table thead th {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}
.table tbody tr {
  border-top: 1px solid var(--border);
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  max-width: 440px;
  margin: auto;
  padding: 48px 20px;
  text-align: center;
}
.state p {
  color: var(--muted);
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--primary);
}
.state .icon-circle {
  width: 72px;
  height: 72px;
}

.spinner {
  animation: spin 1s linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
