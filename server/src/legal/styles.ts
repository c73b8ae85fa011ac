import { darkColors, lightColors } from '../colors.js';

function formatColorVariables(colors: Record<string, string>): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

/** Uses a font file of the editor site, whose assets need no session. */
function formatFontFace(family: string, weight: number): string {
  const url = `/admin/assets/fonts/${family.toLowerCase()}-latin-${weight}-normal.woff2`;
  return `@font-face {
    font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url});
  }`;
}

export const STYLES = `
  ${formatFontFace('Inter', 400)}
  ${formatFontFace('Inter', 600)}
  ${formatFontFace('Quicksand', 700)}
  ${formatColorVariables(lightColors)}
  @media (prefers-color-scheme: dark) { ${formatColorVariables(darkColors)} }
  body {
    max-width: 42rem; margin: 0 auto; padding: 24px 16px 48px;
    background: var(--background); color: var(--text); font: 1rem/1.6 Inter, system-ui, sans-serif;
  }
  .brand, h1, h2 { font-family: Quicksand, ui-rounded, system-ui, sans-serif; font-weight: 700; }
  header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
  .brand { color: var(--link); font-size: 1.5rem; }
  nav a { display: inline-block; padding: 10px; color: var(--link); font-weight: 600; }
  h1 { margin: 24px 0 12px; color: var(--heading); font-size: 1.75rem; line-height: 1.2; }
  h2 { margin: 0; color: var(--heading); font-size: 1.2rem; }
  .summary { padding: 16px 20px; border-radius: 20px; background: var(--tint); color: var(--tintText); }
  section {
    margin-top: 12px; padding: 20px; border: 1px solid var(--border); border-radius: 20px;
    background: var(--surface);
  }
  section p { margin: 8px 0 0; }
  main { overflow-wrap: anywhere; }
  a { color: var(--link); font-weight: 600; }
  strong, label { font-weight: 600; }
  :focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
  form { display: grid; gap: 12px; margin: 20px 0; }
  form section, form .notice { margin: 0; }
  fieldset { display: grid; gap: 10px; min-width: 0; margin: 0; padding: 0; border: 0; }
  legend { margin-bottom: 10px; padding: 0; }
  input, button { box-sizing: border-box; font: inherit; }
  .field input {
    width: 100%; min-height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid var(--muted);
    border-radius: 14px; background: var(--surface); color: var(--text);
  }
  .field input[aria-invalid] { border: 2px solid var(--error); }
  .error { margin: 6px 0 0; color: var(--error); }
  .choice {
    display: flex; align-items: center; gap: 14px; padding: 14px 16px; border: 2px solid var(--border);
    border-radius: 16px; background: var(--surface); font-weight: 400; cursor: pointer;
  }
  .choice:has(:checked) { border-color: var(--link); }
  .choice input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--link); }
  .choice strong, .notice strong { display: block; }
  .notice {
    margin: 16px 0; padding: 16px 20px; border-radius: 20px;
    background: var(--cautionTint); color: var(--cautionText);
  }
  .notice a { color: inherit; }
  button {
    min-height: 52px; padding: 8px 20px; border: 0; border-radius: 16px;
    background: var(--primary); color: var(--onPrimary); font-weight: 600; cursor: pointer;
  }
  button:active { opacity: 0.7; }
  button.destructive { background: var(--destructive); color: var(--onDestructive); }
  .link { min-height: 0; padding: 10px; background: none; color: var(--link); text-decoration: none; }
  .links { display: flex; flex-wrap: wrap; justify-content: center; align-items: start; gap: 0 16px; }`;
