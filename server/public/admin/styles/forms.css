.fields {
  container-type: inline-size;
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 1.25rem 1rem;
}

.fields > .field {
  grid-column: span 6;
}

@container (width > 24rem) {
  .fields > [data-width='sixth'] {
    grid-column: span 1;

    & input {
      padding-inline: 0.5rem;
    }
  }

  .fields > [data-width='third'] {
    grid-column: span 2;
  }

  .fields > [data-width='half'] {
    grid-column: span 3;
  }

  .fields > [data-width='twoThirds'] {
    grid-column: span 4;
  }
}

@container (width <= 24rem) {
  .fields > [data-width='sixth'] {
    grid-column: span 3;
  }
}

.field {
  position: relative;
}

.field-label {
  display: block;
  margin-bottom: 0.375rem;
  font-weight: 600;
}

.field-messages p {
  margin-top: 0.375rem;
}

.field-error {
  display: flex;
  gap: 0.25rem;
  color: var(--red-text);
  font-size: var(--caption-size);
  font-weight: 600;
  line-height: 1.3;
}

.counter {
  position: absolute;
  top: 0.125rem;
  right: 0;
}

input[type='text'],
input[type='search'],
input[type='number'],
input[type='color'],
select,
textarea,
.picker {
  display: block;
  width: 100%;
  min-height: var(--control-height);
  padding: 0.5625rem 0.75rem;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--surface);
  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid],
  [aria-invalid] > & {
    border-color: var(--red-text);
    box-shadow: 0 0 0 1px var(--red-text);
  }
}

::placeholder {
  color: var(--muted);
}

textarea {
  resize: vertical;
}

@supports (field-sizing: content) {
  textarea {
    field-sizing: content;
    min-height: 4.25rem;
  }

  textarea:not([rows='2']) {
    min-height: 10rem;
  }
}

input[type='color'] {
  height: var(--control-height);
  padding: 0.25rem;
  cursor: pointer;
  &::-webkit-color-swatch-wrapper {
    padding: 0;
  }

  &::-webkit-color-swatch {
    border: 0;
    border-radius: 10px;
  }
}

.select {
  position: relative;
  & select {
    padding-right: 1.875rem;
    appearance: none;
    text-overflow: ellipsis;
  }

  & .icon {
    position: absolute;
    top: 50%;
    right: 0.625rem;
    width: 1em;
    translate: 0 -50%;
    pointer-events: none;
  }
}

.option {
  position: relative;
  border: 1px solid var(--button-border);
  background: var(--surface);
  & input {
    position: absolute;
    z-index: 1;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }

  &:hover {
    border-color: var(--link);
  }

  &:has(:checked) {
    border-color: var(--link);
    background: var(--coral-tint);
    color: var(--coral-text);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--link);
    outline-offset: 2px;
  }
}

.chip {
  display: flex;
  gap: 0.375rem;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 0.875rem;
  border-radius: 1.5rem;
  background: var(--surface-sunken);
  font-size: 0.875rem;
  font-weight: 600;
  &:not(:has(:checked)) .icon {
    display: none;
  }
}

.toggle {
  display: block;
  width: 3.25rem;
  height: 2rem;
  margin-block: 0.75rem;
  padding: 0.1875rem;
  border-radius: 1rem;
  background: var(--control-border);
  appearance: none;
  cursor: pointer;
  &::before {
    content: '';
    display: block;
    height: 100%;
    aspect-ratio: 1;
    border-radius: 50%;
    background: var(--surface);
  }

  &:checked {
    background: var(--link);
  }

  &:checked::before {
    margin-left: auto;
  }
}

.picker {
  padding: 0;
  & summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: calc(var(--control-height) - 2px);
    padding: 0 0.625rem;
    border-radius: var(--control-radius);
  }

  & summary > .icon {
    width: 1em;
  }

  & input[type='search'] {
    width: calc(100% - 1.5rem);
    margin: 0.5rem 0.75rem;
  }
}

.fields > .field:has(> .picker[open]) {
  grid-column: span 6;
}

.picker-selection {
  display: flex;
  gap: 0.5rem;
  align-items: center;
}

.picker-options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
  gap: 0.5rem;
  overflow-y: auto;
  max-height: 22rem;
  padding: 0.25rem 0.75rem 0.75rem;
  & .option {
    display: grid;
    gap: 0.25rem;
    align-content: start;
    justify-items: center;
    padding: 0.5rem 0.25rem;
    border-radius: var(--control-radius);
    font-size: var(--caption-size);
    line-height: 1.2;
    text-align: center;
  }

  & .picture {
    width: 3.5rem;
  }

  & .picture[src*='/cuts/'] {
    width: 100%;
    aspect-ratio: 200 / 126;
    border-radius: 0.5rem;
    background: var(--green-tint);
  }

  &:has(.option:not([hidden])) .picker-empty {
    display: none;
  }
}

.picker-empty {
  grid-column: 1 / -1;
}

.section-links a {
  display: grid;
  place-items: center;
  min-height: var(--control-height);
  padding: 0 0.875rem;
  border-radius: 1.5rem;
  background: var(--gray-tint);
  color: var(--text);
  font-size: var(--caption-size);
  text-decoration: none;
  &:hover {
    background: var(--coral-tint);
    color: var(--coral-text);
  }
}
