@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/inter-latin-400-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/inter-latin-600-normal.woff2');
}

@font-face {
  font-family: Quicksand;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/quicksand-latin-700-normal.woff2');
}

:root {
  color-scheme: light dark;

  --background: light-dark(#fffbe6, #171c1f);
  --surface: light-dark(#ffffff, #232b2f);
  --surface-sunken: light-dark(#fcfaf2, #1d2428);
  --border: light-dark(#efe7d6, #333d42);
  --button-border: light-dark(#d9d0ba, #4b575d);
  --control-border: light-dark(#999382, #6f7e85);
  --text: light-dark(#263238, #f5f1e8);
  --heading: light-dark(#455a64, #f5f1e8);
  --muted: light-dark(#566972, #a9b6bc);
  --link: light-dark(#c2410c, #ff9e7f);
  --primary: #ff8a65;
  --on-primary: #263238;
  --danger: #b3261e;
  --on-danger: #ffffff;
  --backdrop: light-dark(rgb(23 28 31 / 0.45), rgb(0 0 0 / 0.65));

  --coral-tint: light-dark(#ffe6dc, #45291f);
  --coral-text: light-dark(#a8350f, #ffb59c);
  --green-tint: light-dark(#e7f3d8, #27371c);
  --green-text: light-dark(#3b6b14, #bce092);
  --blue-tint: light-dark(#dff2fd, #173444);
  --blue-text: light-dark(#0b5e8a, #9bdcfb);
  --yellow-tint: light-dark(#fff5c7, #3d3512);
  --yellow-text: light-dark(#755800, #f7e58a);
  --purple-tint: light-dark(#ede6f8, #322a4a);
  --purple-text: light-dark(#5b3fa0, #cdbcf0);
  --red-tint: light-dark(#fde3e1, #4a2020);
  --red-text: light-dark(#b3261e, #ffb4ab);
  --gray-tint: light-dark(#f3efdf, #2e373c);

  --shadow: 0 2px 12px light-dark(rgb(120 96 20 / 0.08), transparent);
  --heading-font: Quicksand, system-ui, sans-serif;
  --caption-size: 0.8125rem;
  --control-height: 2.75rem;
  --control-radius: 14px;
  --card-radius: 20px;
}

[data-tone='coral'] {
  background: var(--coral-tint);
  color: var(--coral-text);
}

[data-tone='green'] {
  background: var(--green-tint);
  color: var(--green-text);
}

[data-tone='blue'] {
  background: var(--blue-tint);
  color: var(--blue-text);
}

[data-tone='yellow'] {
  background: var(--yellow-tint);
  color: var(--yellow-text);
}

[data-tone='purple'] {
  background: var(--purple-tint);
  color: var(--purple-text);
}

[data-tone='red'] {
  background: var(--red-tint);
  color: var(--red-text);
}

[data-tone='gray'] {
  background: var(--gray-tint);
  color: var(--muted);
}
