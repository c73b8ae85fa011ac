* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

html {
  scroll-padding-block: 9rem 5rem;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  font-family: var(--heading-font);
  line-height: 1.3;
}

h1 {
  color: var(--heading);
  font-size: 1.75rem;
}

h2 {
  font-size: 1.1875rem;
}

h3 {
  font-size: 1.0625rem;
}

strong,
th {
  font-weight: 600;
}

a {
  color: var(--link);
  font-weight: 600;
  text-underline-offset: 0.2em;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary,
select {
  cursor: pointer;
}

fieldset,
legend,
ol[class],
ul[class] {
  padding: 0;
  border: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.muted,
.caption {
  color: var(--muted);
}

.caption {
  font-size: var(--caption-size);
  font-weight: 400;
}

.plain-text {
  white-space: pre-wrap;
}

.stack {
  display: grid;
  gap: 1.25rem;
  align-content: start;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

.picture {
  flex: none;
  width: 2.25rem;
  aspect-ratio: 1;
  object-fit: contain;
}

.visually-hidden,
.skip-link:not(:focus),
.row > .field > .field-label,
.field-label:has(+ .fields) {
  position: absolute;
  overflow: hidden;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
  white-space: nowrap;
}
