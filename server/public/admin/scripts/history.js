import { fetchElement, serializeForm } from './submission.js';

// Browsers limit the rate of replaceState.
const DEBOUNCE_MS = 400;

function isTraversal() {
  return performance.getEntriesByType('navigation')[0].type === 'back_forward';
}

/**
 * After Back or Forward, shows the form as it was left. Its hidden version returns with its text,
 * so a save is checked against whatever was stored in the meantime.
 */
export async function restoreForm(form) {
  const { state } = history;
  if (!isTraversal() || !state || state.values === serializeForm(form).toString()) return;
  form.inert = true;
  try {
    const values = new URLSearchParams(state.values);
    const restoredForm = await fetchElement(form.action, values, 'form[data-editor]');
    form.replaceChildren(...restoredForm.children);
    form.dataset.editor = state.isUnsaved ? 'unsaved' : 'saved';
  } finally {
    form.inert = false;
  }
}

/** Like `restoreForm`, for a form without rows or checkboxes, such as an answer or a comment. */
export function restoreText(form) {
  if (!isTraversal() || !history.state) return;
  const values = new URLSearchParams(history.state.values);
  const { name, value: storedText } = form.querySelector('textarea');
  if (values.get(name).trim() === storedText.trim() || values.get(name) === '') return;
  for (const [controlName, value] of values) form.elements[controlName].value = value;
  form.dataset.editor = 'unsaved';
  form.elements[name].dispatchEvent(new Event('input', { bubbles: true }));
}

/** Keeps the form's values in its history entry, which also turns the entry of a POST into a GET. */
export function persistForm(form, hasUnsavedChanges) {
  let timer;
  function storeState() {
    clearTimeout(timer);
    const state = { values: serializeForm(form).toString(), isUnsaved: hasUnsavedChanges() };
    history.replaceState(state, '', form.action);
  }

  if (!isTraversal()) storeState();
  window.addEventListener('hashchange', storeState);
  form.addEventListener('change', storeState);
  form.addEventListener('submit', storeState);
  form.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(storeState, DEBOUNCE_MS);
  });
}
