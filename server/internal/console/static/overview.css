.overview-stats {
  grid-template-columns: repeat(2, 1fr);
}

.overview-stats dd {
  white-space: nowrap;
}

@media (min-width: 950px) {
  .overview-stats {
    grid-template-columns: repeat(3, 1fr);
  }
}

@media (min-width: 1300px) {
  .overview-stats {
    display: flex;
    flex-wrap: wrap;
  }

  .overview-stats > div {
    flex: 1;
  }

  .overview-stats dd {
    font-size: min(24px, 1.5vw);
  }
}

.links {
  display: flex;
  gap: 20px;
}

.week-chart {
  --tone: var(--primary);
  display: grid;
  grid-template-rows: auto minmax(170px, 1fr) auto;
  gap: 10px;
  padding-top: 14px;
}

.week-chart header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

.week-chart svg {
  width: 100%;
  height: 100%;
  overflow: visible;
}

.week-chart line {
  stroke: var(--border);
}

.week-chart rect {
  fill: color-mix(in srgb, var(--tone) 40%, var(--card));
}

.week-chart a:is(:last-child, :hover, :focus) rect {
  fill: var(--tone);
}

.week-chart footer {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  justify-items: center;
  color: var(--secondary);
  font-size: 13px;
  white-space: nowrap;
}

.week-chart footer :nth-child(odd) {
  visibility: hidden;
}

#attention li > div p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.item-links {
  display: grid;
  justify-items: end;
  white-space: nowrap;
}

.item-links :first-child {
  font-size: 14px;
}

.setup {
  max-width: 900px;
}

.setup li {
  padding-block: 16px;
}

.setup li:last-child {
  align-items: start;
}

.setup .primary {
  min-width: 180px;
}

.setup code {
  display: inline-block;
  margin: 8px 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--field);
  font-size: 16px;
  font-weight: 700;
}
