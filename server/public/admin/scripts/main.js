// Every form also works without these enhancements, through full page loads.
import { enhanceFields } from './fields.js';
import { persistForm, restoreForm, restoreText } from './history.js';
import { enhancePreview } from './preview.js';
import { enhanceRows } from './rows.js';
import { guardSubmissions, guardUnsavedChanges, reportFailure } from './submission.js';

const timestampFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

async function enhanceForm(form) {
  const isItemForm = form.querySelector('button[value="preview"]') !== null;
  enhanceFields(form);
  if (isItemForm) await reportFailure(() => restoreForm(form));
  else restoreText(form);
  enhanceRows(form);
  persistForm(form, guardUnsavedChanges(form));
  if (isItemForm) enhancePreview(form);
}

guardSubmissions();

for (const form of document.querySelectorAll('form[data-editor]')) await enhanceForm(form);

for (const time of document.querySelectorAll('time')) {
  time.textContent = timestampFormat.format(new Date(time.dateTime));
}

// On a narrow screen the navigation scrolls sideways.
const currentLink = document.querySelector('.navigation [aria-current]');
currentLink?.parentElement.scrollTo({ left: currentLink.offsetLeft - window.innerWidth / 3 });
