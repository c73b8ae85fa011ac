export function serializeForm(form, submitter) {
  return new URLSearchParams(new FormData(form, submitter));
}

/** Posts `values`, and returns the element that matches `selector` in the response. */
export async function fetchElement(url, values, selector) {
  const response = await fetch(url, { method: 'POST', body: values });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const element = response.ok && page.querySelector(selector);
  if (!element) {
    throw new Error(`The response has no element "${selector}", status ${response.status}`);
  }
  return element;
}

/** Runs `request`, and shows the form's connection warning for as long as requests fail. */
export async function reportFailure(request) {
  const warning = document.getElementById('connection-warning');
  try {
    await request();
    warning.hidden = true;
  } catch (error) {
    warning.hidden = false;
    console.error(error);
  }
}

/** Returns a function that tells whether the form has unsaved changes. */
export function guardUnsavedChanges(form) {
  const isUnsavedOnLoad = form.dataset.editor === 'unsaved';
  let savedValues = isUnsavedOnLoad ? null : serializeForm(form).toString();
  const hasUnsavedChanges = () => serializeForm(form).toString() !== savedValues;

  form.addEventListener('submit', (event) => {
    if (!event.defaultPrevented) savedValues = serializeForm(form).toString();
  });
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });
  return hasUnsavedChanges;
}

const REPEAT_INTERVAL_MS = 2000;

/** Ignores the second submission of a double click. */
export function guardSubmissions() {
  let lastSubmissionTime = -Infinity;
  document.addEventListener('submit', (event) => {
    if (event.defaultPrevented) return;
    if (event.timeStamp - lastSubmissionTime < REPEAT_INTERVAL_MS) event.preventDefault();
    else lastSubmissionTime = event.timeStamp;
  });
  window.addEventListener('pagehide', () => {
    lastSubmissionTime = -Infinity;
  });
  // The second click can reach the same button on the next page, and approve an unread item.
  document.addEventListener('click', (event) => {
    if (event.detail > 1 && event.target.closest('[data-single-click]')) event.preventDefault();
  });
}
