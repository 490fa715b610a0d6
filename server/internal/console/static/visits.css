/* Shared by the visit pages, the overview and the reports. */

/* Rows of an optional tile, a text block and an action, under the header of a .table-card. */
.item-list {
  margin-top: 8px;
  padding: 0;
  list-style: none;
}

.item-list > li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 14px;
  border-top: 1px solid var(--border);
  break-inside: avoid;
}

.item-list > li > div {
  flex: 1;
  min-width: 0;
}

.item-list h3 {
  font-size: 15px;
}

.item-list p {
  color: var(--secondary);
  font-size: 13px;
}

.amounts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 5px 0;
}

.amounts dt {
  min-width: 0;
}

.amounts small {
  color: var(--secondary);
  font-size: 13px;
}

.amounts .total {
  border-top: 1px solid var(--border);
  font-weight: 700;
}

.banner a {
  color: inherit;
  text-decoration: underline;
}

.selectable {
  user-select: all;
}

.visit-filters .field {
  flex: 0 1 150px;
}

.visit-filters .field:has([name='search']) {
  flex: 1 1 200px;
}

.visit-filters .field.checkbox {
  flex: none;
  align-content: center;
  min-width: 0;
  height: 40px;
}

.visit-table .voided .number:not(.kept) {
  color: var(--secondary);
  text-decoration: line-through;
}

@media (max-width: 1250px) {
  .visit-table .optional-column {
    display: none;
  }

  .visit-table :is(th, td):not(:first-child) {
    padding-left: 0;
  }

  .visit-table :is(th, .badge) {
    white-space: normal;
  }
}

.period-form {
  justify-content: flex-end;
}
