.reading-column {
  max-width: 52rem;
}

.field-list {
  display: grid;
  gap: 0.75rem;
  width: 100%;
  & > div {
    display: grid;
    gap: 0.25rem;
  }

  & dt {
    color: var(--muted);
    font-size: var(--caption-size);
    font-weight: 600;
  }
}

.changes dd,
.comment {
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--surface-sunken);
}

.comment {
  width: 100%;
  border-bottom-left-radius: 4px;
  white-space: pre-wrap;
}

ins,
del {
  padding: 0.0625rem 0.1875rem;
  border-radius: 5px;
  box-decoration-break: clone;
}

ins {
  background: var(--green-tint);
  color: var(--green-text);
  text-underline-offset: 0.2em;
}

del {
  background: var(--red-tint);
  color: var(--red-text);
  & + ins {
    margin-left: 0.1875rem;
  }
}

.history-entry {
  display: grid;
  gap: 0.75rem;
  & h2 {
    font-size: 1.0625rem;
  }

  & > .cluster:empty {
    display: none;
  }
}

.progress {
  display: grid;
  gap: 0.375rem;
}

progress {
  overflow: hidden;
  width: 100%;
  height: 0.625rem;
  border: 0;
  border-radius: 1rem;
  background: var(--gray-tint);
  appearance: none;
  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--green-text);
  }

  &::-moz-progress-bar {
    background: var(--green-text);
  }
}

.queue-card {
  display: grid;
  grid-template-rows: auto auto 1fr;
  gap: 1rem;
  & h2 {
    display: flex;
    gap: 0.75rem;
    align-items: center;
  }
}

.risk-groups li {
  display: flex;
  gap: 1rem;
  align-items: center;
  justify-content: space-between;
  padding-block: 0.5rem;
  border-top: 1px solid var(--border);
  & span {
    flex: none;
  }
}

.review-aside {
  position: sticky;
  top: 6rem;
  align-self: start;
  & .card {
    gap: 0.75rem;
  }
}

.previous-item {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.disclosure {
  padding-block: 0;
  & summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-block: 1rem;
    font-weight: 600;
  }

  &[open] {
    padding-bottom: 1.5rem;
  }

  &[open] summary .icon {
    rotate: 180deg;
  }
}

@media (width > 40rem) {
  .disclosure .field-list > div {
    grid-template-columns: 14rem 1fr;
    gap: 1rem;
    align-items: baseline;
  }
}
