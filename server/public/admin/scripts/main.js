// Every form also works without these enhancements, through full page loads.
import { enhanceFields } from './fields.js';
import { enhancePreview } from './preview.js';
import { enhanceRows } from './rows.js';
import { guardSubmissions, guardUnsavedChanges } from './submission.js';

const timestampFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

for (const time of document.querySelectorAll('time')) {
  time.textContent = timestampFormat.format(new Date(time.dateTime));
}

for (const form of document.querySelectorAll('form[data-editor]')) {
  enhanceFields(form);
  enhanceRows(form);
  enhancePreview(form);
  guardUnsavedChanges(form);
}

guardSubmissions();

// On a narrow screen the navigation scrolls sideways.
const currentLink = document.querySelector('.navigation [aria-current]');
currentLink?.parentElement.scrollTo({ left: currentLink.offsetLeft - window.innerWidth / 3 });
