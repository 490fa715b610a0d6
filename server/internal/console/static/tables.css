.table-card {
  padding: 0;
  overflow-x: auto;
}

.table-card > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 14px 4px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 11px 14px;
  text-align: left;
}

:is(tbody, tfoot) td {
  border-top: 1px solid var(--border);
}

td:has(> small) {
  padding-block: 8px;
}

tbody tr:hover {
  background: color-mix(in srgb, var(--background) 60%, transparent);
}

.number {
  text-align: right;
}

.table-card > .toolbar {
  flex-wrap: wrap;
  justify-content: flex-start;
  gap: 8px;
  padding: 10px 14px;
  border-bottom: 1px solid var(--border);
  color: var(--secondary);
}

.table-card:has(tbody :checked) .toolbar [value='ticked'] {
  border-color: var(--primary);
  color: var(--primary);
}

tbody tr:has(:checked) {
  background: color-mix(in srgb, var(--primary) 8%, var(--card));
}

.toolbar + table th {
  white-space: normal;
}

.wide-column {
  width: 26%;
}

.select-cell {
  width: 32px;
  padding-right: 0;
}

.select-cell input {
  display: block;
}

.row-actions {
  text-align: right;
  white-space: nowrap;
}

.scroll-region {
  max-height: 440px;
  overflow-y: auto;
}

.scroll-region th {
  position: sticky;
  top: 0;
  background: var(--card);
}

/* Takes the place of a card's table when it has no rows. */
.empty-note {
  padding: 12px 14px 20px;
  color: var(--secondary);
}

.letterhead {
  display: grid;
  text-align: right;
}

.audit-table td {
  padding-block: 8px;
  vertical-align: top;
}

.audit-table th:first-child {
  width: 170px;
}

.audit-table ul {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

.pager {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

@media print {
  .table-card {
    overflow: visible;
    border: 0;
  }

  .table-card > header,
  .table-card :is(th, td) {
    padding: 5px 6px;
  }

  tr {
    break-inside: avoid;
  }

  /* A footer would otherwise repeat on every sheet. */
  tfoot {
    display: table-row-group;
  }
}
