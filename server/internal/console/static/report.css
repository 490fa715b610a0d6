.report-summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(230px, 1fr));
  gap: 16px;
}

.report-summary section,
.report-summary .amounts {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.report-summary h2 {
  margin-bottom: 6px;
}

.report-summary .total:last-child {
  margin-top: auto;
  padding-bottom: 0;
}

.report-table > header {
  flex-wrap: wrap;
  align-items: baseline;
  row-gap: 0;
}

.report-table :is(th, td) {
  padding-block: 7px;
}

.report-table :is(th, td):not(:first-child) {
  padding-left: 0;
}

.report-table th {
  vertical-align: bottom;
  white-space: normal;
}

.report-table tfoot {
  background: color-mix(in srgb, var(--background) 60%, transparent);
  font-weight: 700;
}

@media screen {
  .report-table td:first-child {
    min-width: 140px;
  }
}

@media screen and (max-width: 1250px) {
  .report-summary,
  .report-table {
    font-size: 13px;
  }

  .report-table :is(th, td):not(:last-child) {
    padding-right: 8px;
  }
}

@page {
  size: landscape;
  margin: 12mm;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 10px sans-serif;
  }
}

@media print {
  .office main {
    display: block;
  }

  main > * {
    margin-bottom: 12px;
  }

  .report-table > header {
    break-after: avoid;
  }

  .report-table :is(th, td) {
    padding-block: 3px;
  }

  .report-table :is(th, td small) {
    font-size: 10px;
  }

  .report-table td small {
    display: inline;
  }

  .report-table a {
    color: inherit;
  }
}
