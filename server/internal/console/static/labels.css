/* An A4 sheet of 3 × 7 labels, each 63.5 × 38.1 mm. */
@page {
  size: A4;
  margin: 0;
}

.label-position {
  display: flex;
  align-items: center;
  gap: 12px;
}

.label-position .field {
  width: 80px;
}

.label-sheet {
  display: grid;
  grid-template: repeat(7, 38.1mm) / repeat(3, 63.5mm);
  column-gap: 2.5mm;
  width: 210mm;
  padding: 15.15mm 7.25mm 0;
  color: #000;
  list-style: none;
}

/* The padding and the gap are the QR code's quiet zone of four modules. */
.label-sheet li {
  display: grid;
  grid-template-columns: 25mm minmax(0, 1fr);
  align-items: center;
  gap: 3.5mm;
  padding: 2mm 2.5mm 2mm 4mm;
  overflow: hidden;
  font-size: 8pt;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.label-sheet :is(strong, span, small) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}

.label-sheet strong {
  font-size: 14pt;
}

.label-sheet .long-code {
  -webkit-line-clamp: 3;
  font-size: 9pt;
}

.label-sheet small {
  margin-top: 1.5mm;
  color: inherit;
  font-size: 6.5pt;
}

@media screen {
  .label-sheet {
    padding-bottom: 15.15mm;
    background: var(--card);
    outline: 1px solid var(--border);
    zoom: 0.9;
  }

  .label-sheet li {
    border-radius: 2mm;
    outline: 1px dashed var(--border);
  }
}

@media print {
  .office main {
    display: block;
  }

  .office .page-header {
    display: none;
  }

  .label-sheet + .label-sheet {
    break-before: page;
  }
}
