code {
  font:
    13px ui-monospace,
    Menlo,
    Consolas,
    monospace;
}

.badge + small {
  margin-top: 4px;
}

.import-steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 16px;
}

.import-steps .actions {
  margin-top: auto;
  column-gap: 12px;
}

.file-field {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 20px;
  border: 1px dashed color-mix(in srgb, var(--secondary) 45%, var(--card));
  border-radius: 12px;
  background: var(--background);
  text-align: center;
}

.file-field label {
  font-weight: 600;
}

.file-field input {
  max-width: 100%;
}

.file-field ::file-selector-button {
  min-height: 40px;
  margin-right: 12px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.import-rules {
  display: grid;
  gap: 12px;
  padding: 0;
}

.import-rules li {
  display: flex;
  gap: 10px;
}

.import-rules .icon {
  color: var(--success);
}

.import-outcomes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 16px;
}

.import-outcomes a {
  display: grid;
  color: var(--text);
  text-decoration: none;
}

.import-outcomes a:is(:hover, [aria-current]) {
  border-color: var(--primary);
}

.import-outcomes [aria-current] {
  background: color-mix(in srgb, var(--primary) 8%, var(--card));
}

.import-outcomes span {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.import-outcomes strong {
  font-size: 24px;
  font-weight: 700;
}

.import-ignored {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 8px 16px;
  font-weight: 600;
}

.import-ignored dd {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.import-warnings {
  max-height: 380px;
}

.import-message {
  padding: 8px 14px 14px;
}

.import-table td {
  vertical-align: top;
}

.import-table .number {
  width: 1%;
}

.import-file-name,
.import-name,
.import-id,
.import-values {
  overflow-wrap: anywhere;
}

.import-name {
  min-width: 200px;
}

.import-id {
  min-width: 140px;
}

.import-values {
  width: 75%;
}

.import-values dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
}

.import-values dt {
  color: var(--secondary);
  font-size: 12px;
}

.import-values del {
  color: var(--secondary);
}

.import-values ins {
  font-weight: 700;
  text-decoration: none;
}
