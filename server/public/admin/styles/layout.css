.shell {
  display: grid;
  grid-template-columns: 15.5rem 1fr;
  min-height: 100dvh;
}

.skip-link:focus {
  position: fixed;
  z-index: 3;
  top: 1rem;
  left: 1rem;
}

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar-content {
  position: sticky;
  top: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 1.25rem;
  overflow-y: auto;
  height: 100dvh;
  padding: 1.25rem 1rem;
}

.brand {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  color: var(--coral-text);
  font: 700 1.375rem / 1.15 var(--heading-font);
  & .picture {
    width: 3.25rem;
  }

  & small {
    display: block;
    color: var(--muted);
    font-size: var(--caption-size);
  }
}

.navigation {
  display: flex;
  flex-direction: column;
  gap: 0.125rem;
  & a {
    display: flex;
    flex: none;
    gap: 0.75rem;
    align-items: center;
    min-height: var(--control-height);
    padding: 0 0.75rem;
    border-radius: var(--control-radius);
    color: var(--muted);
    text-decoration: none;
    outline-offset: -2px;
  }

  & a:hover {
    background: var(--gray-tint);
  }

  & a[aria-current] {
    background: var(--coral-tint);
    color: var(--coral-text);
  }

  & hr {
    margin: 0.625rem 0.75rem;
    border: 0;
    border-top: 1px solid var(--border);
  }
}

.account {
  display: grid;
  gap: 0.5rem;
  text-align: center;
}

.page {
  width: 100%;
  max-width: 82rem;
  margin-inline: auto;
  padding: 1rem 2rem 4rem;
  outline: 0;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 1rem;
  align-items: center;
  padding-block: 0.75rem;
}

.page-title {
  flex: 1 1 12rem;
  & h1 {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.with-aside {
  display: grid;
  grid-template-columns: 1fr 21rem;
  gap: 1.25rem;
}

.halves {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1.25rem;
}

.public-page {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  gap: 1.5rem;
  place-content: center;
  min-height: 100dvh;
  padding: 1rem;
  background: linear-gradient(var(--coral-tint), var(--background) 75%);
  & .brand {
    justify-content: center;
  }

  & .card {
    padding: clamp(1.25rem, 5vw, 2.25rem);
    border-radius: 28px;
  }
}

.public-page-pictures {
  display: flex;
  gap: 0.75rem;
  justify-content: center;
  & .picture {
    flex: 0 1 4rem;
  }
}

.public-page-heading {
  display: grid;
  gap: 0.375rem;
  text-align: center;
}

@media (width > 56rem) {
  form > .page-header {
    position: sticky;
    z-index: 2;
    top: 0;
    margin-inline: -1rem;
    padding-inline: 1rem;
    background: var(--background);
  }
}

@media (width <= 76rem) {
  .with-aside,
  .halves {
    grid-template-columns: 1fr;
  }
}

@media (width <= 56rem) {
  .shell {
    display: block;
  }

  .sidebar {
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .sidebar-content {
    grid-template: auto auto / 1fr auto;
    gap: 0.5rem;
    align-items: center;
    height: auto;
    padding-block: 0.5rem;
  }

  .navigation {
    grid-area: 2 / span 2;
    flex-direction: row;
    overflow-x: auto;
    margin-inline: -1rem;
    padding-inline: 1rem;
  }

  .navigation hr,
  .account .caption {
    display: none;
  }

  .page {
    padding: 1rem 1rem 6rem;
  }

  form > .page-header > .cluster:has(button) {
    position: fixed;
    z-index: 2;
    inset: auto 0 0;
    flex-wrap: nowrap;
    justify-content: end;
    padding: 0.625rem 1rem;
    border-top: 1px solid var(--border);
    background: var(--surface);
  }

  .page-title h1 {
    font-size: 1.5rem;
    white-space: normal;
  }
}
