import { fetchElement, reportFailure, serializeForm } from './submission.js';

const ROW_OFFSETS = { add: 0, remove: 0, up: -1, down: 1 };

function findFocusTarget(list, action, rowIndex) {
  // A row can hold a list of its own, so only direct children are searched.
  const rows = list.querySelector('.rows');
  const row = rows.children[rowIndex + ROW_OFFSETS[action]];
  if (!row) return rows.nextElementSibling;
  const sameButton = row.querySelector(`:scope > .row-actions [value^="${action}:"]:enabled`);
  return sameButton ?? row.querySelector('input, select, textarea');
}

async function runRowCommand(form, button) {
  const [, action, listId, rowIndex] = /^(\w+):(.+)\.(\d+)$/.exec(button.value);
  const list = document.getElementById(listId);
  // Text typed in the list during the request would be lost with it.
  list.inert = true;
  try {
    const values = serializeForm(form, button);
    const updatedList = await fetchElement(form.action, values, `[id="${listId}"]`);
    list.replaceWith(updatedList);
    findFocusTarget(updatedList, action, Number(rowIndex)).focus();
    form.dispatchEvent(new Event('input'));
  } finally {
    list.inert = false;
  }
}

/** Adds, removes and moves rows without reloading the page. */
export function enhanceRows(form) {
  form.addEventListener('submit', (event) => {
    if (event.submitter?.name !== 'rowCommand') return;
    event.preventDefault();
    reportFailure(() => runRowCommand(form, event.submitter));
  });
}
