import { fetchElement, reportFailure, serializeForm } from './submission.js';

const DEBOUNCE_MS = 400;

/** Replaces the "Update preview" button with an update after each pause in typing. */
export function enhancePreview(form) {
  form.querySelector('button[value="preview"]').hidden = true;

  let latestTimer;
  async function updatePreview() {
    const timer = latestTimer;
    const preview = await fetchElement(`${form.action}/preview`, serializeForm(form), '#preview');
    if (timer === latestTimer) document.getElementById('preview').replaceWith(preview);
  }

  form.addEventListener('input', () => {
    clearTimeout(latestTimer);
    latestTimer = setTimeout(() => reportFailure(updatePreview), DEBOUNCE_MS);
  });
}
