import { fetchElement, reportFailure } from './submission.js';

const DEBOUNCE_MS = 400;

/** Replaces the "Update preview" button with an update after each pause in typing. */
export function enhancePreview(form) {
  const button = form.querySelector('button[value="preview"]');
  if (!button) return;
  button.hidden = true;

  let latestTimer;
  async function updatePreview() {
    const timer = latestTimer;
    const preview = await fetchElement(form, button, 'preview');
    if (timer === latestTimer) document.getElementById('preview').replaceWith(preview);
  }

  form.addEventListener('input', () => {
    clearTimeout(latestTimer);
    latestTimer = setTimeout(() => reportFailure(updatePreview), DEBOUNCE_MS);
  });
}
