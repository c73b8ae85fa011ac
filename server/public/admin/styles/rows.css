.rows {
  display: grid;
  gap: 0.5rem;
  counter-reset: row;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.625rem;
  align-items: center;
  padding: 0.75rem 0.375rem 0.75rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-sunken);
  counter-increment: row;
  &::before {
    content: counter(row);
    display: grid;
    place-items: center;
    width: 1.75rem;
    height: 1.75rem;
    border-radius: 50%;
    background: var(--coral-tint);
    color: var(--coral-text);
    font-size: var(--caption-size);
    font-weight: 600;
  }

  & > .field {
    flex: 1 1 20rem;
  }

  & .fields {
    gap: 0.625rem 0.5rem;
  }

  & .field-label {
    margin-bottom: 0.125rem;
    color: var(--muted);
    font-size: var(--caption-size);
  }
}

.row-actions {
  display: flex;
  margin-left: auto;
}

@media (pointer: fine) {
  .row-actions .icon-button {
    width: 2rem;
  }
}

.add-row {
  width: 100%;
  border-style: dashed;
  color: var(--link);
}

.row .add-row {
  width: auto;
  padding-inline: 0 0.5rem;
  border: 0;
  background: none;
}

.rows:has(.row) + .add-row {
  margin-top: 0.5rem;
}

@media (width <= 40rem) {
  .row {
    padding: 0.25rem 0.75rem 0.75rem;
  }

  .row > .field {
    order: 1;
    flex-basis: 100%;
  }
}
