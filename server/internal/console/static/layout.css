:root {
  --background: #f3f5f8;
  --card: #fff;
  --field: #e9edf2;
  --border: #d9dee5;
  --text: #12161c;
  --secondary: #58616e;
  --primary: #0a62bb;
  --on-primary: #fff;
  --success: #15702f;
  --warning: #8f5200;
  --danger: #b9251c;
  --accent: #6a3fc0;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1 {
  font-size: 28px;
  line-height: 1.2;
}

h2 {
  font-size: 18px;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

/* A link that is not its row's main one. */
a.quiet {
  font-weight: 400;
}

a:hover {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
  gap: 16px;
}

/* A narrow card, then a wide one. */
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.with-aside.equal-height {
  align-items: stretch;
}

@media (min-width: 1200px) {
  .with-aside {
    grid-template-columns: 340px minmax(0, 1fr);
  }
}

.actions,
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.page-header {
  justify-content: space-between;
  row-gap: 12px;
  min-height: 40px;
}

.page-header > div {
  min-width: 0;
}

.subtitle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-top: 6px;
  color: var(--secondary);
}

.subtitle:empty {
  display: none;
}

.office {
  display: grid;
  grid-template-columns: 220px minmax(0, 1fr);
  min-height: 100vh;
}

.office main {
  max-width: 1500px;
  padding: 24px;
}

.public main {
  max-width: 400px;
  margin: 14vh auto 0;
  padding: 16px;
  text-align: center;
}

.public h1 {
  color: var(--secondary);
  font-size: 16px;
  font-weight: 400;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  color: var(--text);
  font-size: 18px;
  font-weight: 700;
}

.brand img {
  width: 28px;
}

.public .brand {
  flex-direction: column;
  padding: 0;
  font-size: 28px;
}

.public .brand img {
  width: 64px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 16px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--card);
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 2px;
  padding: 10px 12px;
  border-radius: 10px;
  color: var(--secondary);
  font-weight: 500;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--background);
}

.sidebar nav a[aria-current] {
  background: color-mix(in srgb, var(--primary) 14%, transparent);
  color: var(--primary);
}

.sidebar footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  margin-top: auto;
  padding: 12px 12px 0;
  border-top: 1px solid var(--border);
}

.sidebar footer strong {
  width: 100%;
}

.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 1;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

@media (max-width: 800px) {
  .office {
    display: block;
  }

  .sidebar {
    position: static;
    height: auto;
  }

  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }
}

@media screen {
  .office .print-only {
    display: none;
  }
}

@media print {
  body {
    background: none;
    font-size: 11px;
  }

  .office {
    display: block;
  }

  .office main {
    padding: 0;
  }

  a {
    color: inherit;
  }

  .office :is(.sidebar, .skip-link, .actions, .filters, .pager, .screen-only) {
    display: none;
  }
}
