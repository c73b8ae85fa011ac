function updateCounter(control) {
  const counter = document.querySelector(`[data-counter-for="${control.name}"]`);
  if (counter) counter.textContent = control.value.length;
}

function filterPictures(searchInput) {
  const query = searchInput.value.trim().toLowerCase();
  for (const option of searchInput.closest('.picker').querySelectorAll('.option')) {
    option.hidden = !option.textContent.toLowerCase().includes(query);
  }
}

function showSelectedPicture(radio) {
  const parts = radio.closest('.option').querySelectorAll('img, span');
  const selection = radio.closest('.picker').querySelector('.picker-selection');
  selection.replaceChildren(...Array.from(parts, (part) => part.cloneNode(true)));
}

/** Enter in a picker would otherwise submit the form. On a picture it closes the picker. */
function handlePickerEnter(event) {
  event.preventDefault();
  if (event.target.type !== 'radio') return;
  const picker = event.target.closest('.picker');
  picker.open = false;
  picker.querySelector('summary').focus();
}

export function enhanceFields(form) {
  form.addEventListener('input', ({ target }) => {
    if (target.matches('.picker [type="search"]')) filterPictures(target);
    if (target.matches('.picker [type="radio"]')) showSelectedPicture(target);
    if (target.matches('textarea, [type="text"]')) updateCounter(target);
  });
  form.addEventListener('keydown', (event) => {
    if (event.key === 'Enter' && event.target.matches('.picker input')) handlePickerEnter(event);
  });
}
