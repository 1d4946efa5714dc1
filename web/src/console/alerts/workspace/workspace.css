.workspace {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 16px;
  height: 100%;
  min-height: 0;
  padding: 16px 16px 0;
}

.workspace-main,
.workspace-side,
.workspace-details {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}
.workspace-main,
.workspace-details {
  padding-bottom: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.workspace .stack {
  gap: 10px;
}
.workspace .card {
  border: 1px solid var(--border);
  box-shadow: none;
  padding: 16px 20px;
}

.alert-title {
  display: grid;
  gap: 6px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.alert-badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.over-target {
  color: var(--error);
}

.target-timer {
  flex: none;
  min-width: 220px;
}
.target-timer p {
  align-items: baseline;
  font-size: 0.875rem;
}
.target-timer strong {
  font: 600 1.75rem/1.2 var(--heading-font);
  font-variant-numeric: tabular-nums;
}
.target-timer progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}
.target-timer progress::-webkit-progress-bar {
  background: var(--border);
}
.target-timer progress::-webkit-progress-value {
  background: currentcolor;
}
.target-timer progress::-moz-progress-bar {
  background: currentcolor;
}

.workspace .location-card {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 0;
  overflow: hidden;
}
.alert-map {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 170px;
  background: #f1f5ea;
}
.alert-map > :is(svg, .street-map) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.map-notice {
  position: absolute;
  top: 14px;
  left: 16px;
}

.location-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(250px, 40%), 1fr));
  gap: 8px 16px;
  padding: 12px 20px;
}
.fact {
  display: flex;
  align-items: center;
  gap: 12px;
}
.fact > div {
  flex: 1;
  min-width: 0;
}
.stale-position {
  color: var(--error);
  font-weight: 600;
}
.phone-link {
  white-space: nowrap;
}

.workspace .audio-card {
  display: flex;
  align-items: center;
  gap: 16px;
  padding-block: 10px;
}
.audio-card > p {
  min-width: 140px;
  text-align: right;
}
.play-button {
  flex: none;
  width: 48px;
  padding: 0;
  border-radius: 50%;
}
.waveform {
  position: relative;
  flex: 1;
  height: 44px;
  border-radius: 8px;
}
.waveform:has(:focus-visible) {
  outline: 3px solid var(--text);
}
.waveform > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
}
.waveform input {
  opacity: 0;
  cursor: pointer;
}
.waveform path {
  stroke: #c9d6c6;
  stroke-width: 3px;
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}
.waveform [data-received='true'] {
  stroke: var(--accent);
}
.waveform [data-played='true'] {
  stroke: var(--text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  flex: 1 1 auto;
  justify-content: space-between;
  padding-inline: 12px;
  font-size: 0.875rem;
  text-align: left;
}
.actions .button:first-child {
  flex-basis: 100%;
  min-height: 56px;
  font-size: 1.0625rem;
}

.timeline {
  display: grid;
  gap: 6px;
  font-size: 0.9375rem;
}
.timeline li {
  display: grid;
  grid-template-columns: 64px minmax(0, 1fr);
  align-items: baseline;
  gap: 8px;
}
.timeline-note {
  margin-top: 2px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
}

.note-form {
  display: flex;
  align-items: end;
  gap: 8px;
}
.note-form .field {
  flex: 1;
}
.note-form textarea {
  field-sizing: content;
  resize: none;
}

.connection-lost + main {
  border: 6px solid var(--error);
  border-top: 0;
}

@media (width < 1100px) {
  .workspace {
    display: flex;
    flex-direction: column;
    gap: 12px;
    overflow-y: auto;
  }
  .workspace-main,
  .workspace-side {
    display: contents;
  }
  .workspace-details {
    flex: none;
    overflow: visible;
  }
  .alert-header,
  .action-panel {
    order: -1;
  }
  .alert-header > .row-between {
    flex-wrap: wrap;
  }
  .alert-map {
    min-height: 280px;
  }
}
