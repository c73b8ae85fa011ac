.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: end;
  & .field {
    flex: 1 1 7.5rem;
  }

  & .field:first-child {
    flex: 2 1 13rem;
  }

  & .field-label {
    color: var(--muted);
    font-size: var(--caption-size);
  }
}

.item {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  align-items: center;
  margin-inline: -0.75rem;
  padding: 0.75rem;
  border-radius: var(--control-radius);
  & + &::before {
    content: '';
    position: absolute;
    inset: 0 0.75rem auto;
    border-top: 1px solid var(--border);
  }

  &:has(a:hover) {
    background: var(--surface-sunken);
  }

  &:has([autofocus]) {
    box-shadow: inset 0 0 0 2px var(--primary);
  }
}

.item-text {
  flex: 1 1 12rem;
  & a {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
    color: inherit;
    text-decoration: none;
  }

  & a::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.move-controls {
  position: relative;
  display: flex;
  align-items: center;
  & form {
    display: flex;
  }

  & form > .button {
    padding-inline: 0.5rem;
    border-color: transparent;
    background: none;
    color: var(--link);
    font-size: var(--caption-size);
  }
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
  & p {
    margin-right: auto;
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  & :is(th, td) {
    padding: 0.625rem 0 0.625rem 0.5rem;
    text-align: right;
  }

  & th:first-child {
    padding-left: 0;
    text-align: left;
  }

  & thead th {
    color: var(--muted);
    font-size: var(--caption-size);
  }

  & tbody tr {
    border-top: 1px solid var(--border);
  }

  & a {
    display: inline-block;
    min-width: 1.5rem;
  }

  & a:not(:hover) {
    text-decoration: none;
  }
}
