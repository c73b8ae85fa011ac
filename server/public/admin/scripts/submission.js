function serializeForm(form, submitter) {
  return new URLSearchParams(new FormData(form, submitter));
}

/** Posts the form as `submitter` would, and returns the element with `elementId` in the response. */
export async function fetchElement(form, submitter, elementId) {
  const response = await fetch(form.action, {
    method: 'POST',
    body: serializeForm(form, submitter),
  });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const element = page.getElementById(elementId);
  if (!element) {
    throw new Error(`The response has no element "${elementId}", status ${response.status}`);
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

export function guardUnsavedChanges(form) {
  const isUnsavedOnLoad = form.dataset.editor === 'unsaved';
  let savedValues = isUnsavedOnLoad ? null : serializeForm(form).toString();

  form.addEventListener('submit', (event) => {
    if (!event.defaultPrevented) savedValues = serializeForm(form).toString();
  });
  window.addEventListener('beforeunload', (event) => {
    if (serializeForm(form).toString() !== savedValues) event.preventDefault();
  });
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
}
