button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 40px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
  text-decoration: none;
}

.button.small {
  min-height: 32px;
  padding: 0 12px;
  border-radius: 10px;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  border-color: color-mix(in srgb, var(--tone) 45%, transparent);
  color: var(--tone);
}

.link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

.link:hover {
  text-decoration: underline;
}

.chip {
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--secondary);
  font-weight: 500;
}

.chip[aria-current] {
  border-color: var(--primary);
  background: color-mix(in srgb, var(--primary) 14%, var(--card));
  color: var(--primary);
}

.form {
  display: grid;
  gap: 16px;
  max-width: 760px;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 16px;
  padding: 20px;
}

.field-grid > h2,
.full-row {
  grid-column: 1 / -1;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
  text-align: left;
}

.field > :is(label, legend) {
  display: block;
  padding: 0;
  margin-bottom: 6px;
  color: var(--secondary);
  font-weight: 600;
}

.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, var(--secondary) 45%, var(--card));
  border-radius: 12px;
  background: var(--card);
  outline-offset: -1px;
}

.field textarea {
  display: block;
  resize: vertical;
}

.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-help p {
  margin-top: 6px;
  color: var(--secondary);
  font-size: 13px;
}

.field-help .field-error {
  color: var(--danger);
  font-weight: 600;
}

.checkbox {
  display: grid;
  grid-template-columns: 18px 1fr;
  align-items: center;
  column-gap: 10px;
}

.field.checkbox input {
  min-height: 18px;
  outline-offset: 2px;
}

.field.checkbox label {
  margin: 0;
  color: var(--text);
}

.checkbox .field-help {
  grid-column: 2;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 8px;
}

.choice {
  display: flex;
  gap: 10px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-weight: 600;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: color-mix(in srgb, var(--primary) 8%, var(--card));
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.filters .field {
  min-width: 150px;
}

.filters .field:has([name='search']) {
  flex: 0 1 300px;
}

/* The errors go below the row, so that the fields stay aligned with their neighbours. */
.day-range {
  position: relative;
  display: flex;
  gap: 12px;
}

.day-range input {
  height: 40px;
}

.day-range .field-help {
  position: absolute;
  width: 150px;
}

.filters:has(.day-range .field-error) {
  row-gap: 48px;
  margin-bottom: 40px;
}
