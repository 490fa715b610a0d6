:is(td, dd) .cash-difference {
  color: var(--tone);
  font-weight: 700;
}

th.number {
  white-space: normal;
}

#figures td {
  padding-block: 8px;
}

#figures .total {
  background: var(--background);
  font-size: 16px;
  font-weight: 700;
}

@media screen and (max-width: 1249px) {
  :is(th, td).number {
    padding-left: 0;
  }

  .stats {
    grid-template-columns: 1fr 1fr;
  }
}

@media (min-width: 1250px) {
  #confirmation {
    order: 1;
  }
}
