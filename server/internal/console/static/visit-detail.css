.visit-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

@media (min-width: 1250px) {
  .visit-layout {
    grid-template-columns: minmax(0, 1fr) 360px;
  }
}

#settlement h3 {
  font-size: 14px;
}

#settlement > div:last-of-type .total:last-child {
  font-size: 18px;
}

.item-list > .reading {
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  padding: 14px;
}

.item-list > .reading > div {
  flex: 1 1 340px;
}

.reading h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 16px;
}

.reading h3 .number {
  margin-left: auto;
}

.reading table {
  margin: 4px 0;
  table-layout: fixed;
}

.reading :is(th, td) {
  padding: 4px 0;
  border: 0;
}

.reading thead td {
  width: 36px;
}

.reading .meter {
  font-size: 16px;
  font-weight: 700;
}

.photo {
  display: grid;
  flex: none;
  place-items: center;
  width: 200px;
  min-height: 100px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--field);
  color: var(--secondary);
  font-size: 13px;
}

.photo.missing {
  background: color-mix(in srgb, var(--warning) 14%, var(--card));
  color: var(--warning);
}

.photo img {
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
}

.signature {
  width: 160px;
  max-width: 100%;
  overflow: visible;
  fill: none;
  stroke: currentcolor;
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.differences {
  table-layout: fixed;
}

.differences :is(th, td) {
  padding-block: 7px;
}

.item-list .differences :is(th, td):first-child {
  padding-left: 0;
}

q {
  white-space: pre-line;
}

summary {
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

pre {
  max-height: 400px;
  margin-top: 8px;
  padding: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--field);
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@page {
  margin: 12mm;
}

@media print {
  .visit-layout {
    grid-template-columns: minmax(0, 1fr) 230px;
  }

  .item-list > .reading > div {
    flex-basis: 0;
  }

  .photo {
    width: 110px;
    min-height: 80px;
    text-align: center;
  }

  #revisions li {
    break-inside: auto;
  }
}
