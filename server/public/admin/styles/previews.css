.preview-panel {
  position: sticky;
  top: 6rem;
  overflow-y: auto;
  max-height: calc(100dvh - 7rem);
}

.status-card {
  gap: 1rem;
  margin-bottom: 1.25rem;
  & > .cluster > .button {
    flex: 1 1 40%;
    padding-inline: 0.5rem;
  }
}

.preview {
  display: grid;
  gap: 1rem;
  & > h3 {
    color: var(--heading);
    font-size: 1.375rem;
  }

  & h4 {
    font: 700 1rem var(--heading-font);
  }

  & > h3 + .caption {
    margin-top: -0.75rem;
  }
}

.preview-section {
  display: grid;
  gap: 0.375rem;
  &[data-tone] {
    padding: 0.75rem 1rem;
    border-radius: var(--control-radius);
  }

  & .plain-text {
    color: var(--text);
  }
}

.preview-variant {
  display: grid;
  gap: 0.75rem;
  padding: 0.875rem 1rem;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--surface-sunken);
}

.preview-hero {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 9rem;
  padding: 0.5rem;
  border-radius: 16px;
  & .picture {
    width: 6rem;
  }

  & .icon {
    font-size: 2rem;
  }
}

.preview-dish {
  display: grid;
  grid-template-columns: 3.25rem 9rem 3.25rem;
  place-items: center;
  & .picture {
    width: 100%;
  }

  & > :first-child {
    grid-area: 1 / 2;
  }

  & > :not(:first-child) {
    grid-row: 1;
    margin-top: 3rem;
    scale: 1.2;
  }
}

.preview-serving {
  display: grid;
  gap: 0.375rem;

  & .picture {
    width: 100%;
    aspect-ratio: 200 / 126;
    border-radius: var(--control-radius);
    background: var(--green-tint);
  }

  & strong {
    display: block;
    color: var(--muted);
    font-size: var(--caption-size);
  }
}

.preview-tip {
  display: flex;
  gap: 0.75rem;
}

.eyebrow {
  color: var(--muted);
  font-size: var(--caption-size);
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.prose {
  display: grid;
  gap: 0.75rem;
  &:not(.preview-section) h4 {
    margin-top: 0.5rem;
    color: var(--text);
    font-size: 1.0625rem;
  }

  & :is(ul, ol) {
    display: grid;
    gap: 0.375rem;
    padding-left: 1.25rem;
  }

  & ::marker {
    color: var(--link);
    font-weight: 600;
  }

  & blockquote {
    padding: 0.75rem 1rem;
    border-left: 4px solid var(--blue-text);
    border-radius: var(--control-radius);
    background: var(--blue-tint);
  }
}

.review-panel {
  display: grid;
  gap: 0.25rem;
  padding: 0.875rem 1rem;
  border-radius: var(--control-radius);
  font-size: var(--caption-size);
  & strong {
    display: flex;
    gap: 0.375rem;
    align-items: center;
    font-size: 0.875rem;
  }
}

.question {
  display: grid;
  gap: 0.375rem;
  padding: 1.25rem;
  border-radius: 20px 20px 20px 6px;
  & h2 {
    font-size: 0.9375rem;
  }

  & p {
    color: var(--text);
    font-size: 1.0625rem;
  }

  & time {
    font-size: var(--caption-size);
  }
}
