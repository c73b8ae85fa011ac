.card {
  padding: clamp(1rem, 3vw, 1.5rem);
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card-heading {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  align-items: center;
  & > :first-child {
    flex: 1 1 8rem;
  }
}

.button,
.icon-button {
  display: inline-flex;
  flex: none;
  gap: 0.5rem;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  border-radius: var(--control-radius);
  font-weight: 600;
  text-decoration: none;
  &:active {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.3;
    pointer-events: none;
  }
}

.button {
  padding: 0 1.125rem;
  border: 1px solid var(--button-border);
  background: var(--surface);
  color: var(--text);
  &:hover {
    filter: brightness(0.96);
  }

  &.primary {
    border-color: transparent;
    background: var(--primary);
    color: var(--on-primary);
  }

  &.link {
    flex-grow: 1;
    border-color: transparent;
    color: var(--link);
  }

  &.danger {
    border-color: transparent;
    background: var(--danger);
    color: var(--on-danger);
  }
}

.icon-button {
  width: var(--control-height);
  padding: 0;
  border: 0;
  background: none;
  color: var(--muted);
  &:hover {
    background: var(--gray-tint);
    color: var(--text);
  }
}

.back-link {
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--shadow);
  color: var(--text);
}

.badge {
  display: inline-flex;
  flex: none;
  gap: 0.25rem;
  align-items: center;
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  font-size: var(--caption-size);
  font-weight: 600;
  white-space: nowrap;
  & .icon {
    width: 1em;
  }
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: var(--control-radius);
  font: 700 1.0625rem var(--heading-font);
}

.banner {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem 1rem;
  border-left: 4px solid;
  border-radius: var(--control-radius);
  outline: 0;
  & > .icon {
    margin-top: 0.125rem;
  }

  & a {
    color: inherit;
  }

  & ul {
    padding-left: 1.25rem;
  }
}

.banner-body {
  display: grid;
  flex: 1;
  gap: 0.375rem;
  justify-items: start;
  color: var(--text);
}

.conflicts {
  display: grid;
  gap: 0.375rem;
  width: 100%;
  & dd {
    padding: 0.75rem 1rem;
    border-radius: var(--control-radius);
    background: var(--surface);
  }
}

.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 0.75rem 1rem;
  align-items: baseline;
  & dt {
    color: var(--muted);
    font-size: var(--caption-size);
  }
}

.empty-state {
  display: grid;
  gap: 0.375rem;
  justify-items: center;
  max-width: 26rem;
  margin-inline: auto;
  padding: 2rem 1rem;
  text-align: center;
  & .picture {
    width: 6rem;
    margin-bottom: 0.5rem;
    padding: 1.125rem;
    border-radius: 28px;
    background: var(--yellow-tint);
  }

  & .button {
    margin-top: 0.75rem;
  }
}

.empty-state-title {
  font: 700 1.1875rem var(--heading-font);
}

.dialog {
  width: min(27rem, 100% - 2rem);
  margin: auto;
  border: 1px solid var(--border);
  border-radius: 28px;
  color: inherit;
  &::backdrop {
    background: var(--backdrop);
  }

  & .dialog-body {
    margin-block: 0.625rem 1.5rem;
  }

  & .cluster {
    justify-content: end;
  }
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(13rem, 1fr));
  gap: 1.25rem;
}

.statistic {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 1.25rem 1.5rem;
  border-radius: var(--card-radius);
  text-decoration: none;
  &:hover {
    box-shadow: inset 0 0 0 2px;
  }

  & strong {
    display: block;
    color: var(--text);
    font: 700 2.25rem / 1.2 var(--heading-font);
  }

  & .picture {
    width: 3.75rem;
  }
}

.tabs {
  display: flex;
  justify-self: start;
  padding: 0.25rem;
  border-radius: 16px;
  background: var(--gray-tint);
  & a {
    display: grid;
    place-items: center;
    min-height: var(--control-height);
    padding: 0 1.75rem;
    border-radius: 12px;
    color: var(--muted);
    text-decoration: none;
  }

  & a[aria-current] {
    background: var(--surface);
    box-shadow: var(--shadow);
    color: var(--text);
  }
}
