.container {
  container-type: inline-size;
}

.table td[data-kind] {
  white-space: nowrap;
}

.table [data-kind='number'] {
  text-align: right;
}

/* In a narrow table a row is a list of labelled values, so that its amount and buttons are in view. */
@container (width < 40rem) {
  .table thead,
  .table td:has(> :empty) {
    display: none;
  }

  .table tr {
    display: block;
    padding-block: var(--mantine-spacing-xs);
  }

  .table td {
    display: grid;
    grid-auto-flow: column;
    gap: var(--mantine-spacing-md);
    align-items: baseline;
    justify-items: end;
    padding-block: 0.25rem;
    text-align: right;
  }

  .table td > div {
    overflow-wrap: anywhere;
  }

  .table td::before {
    content: attr(data-label);
    justify-self: start;
    color: var(--mantine-color-dimmed);
    text-align: left;
  }
}
