function updateCounter(control) {
  const counter = document.querySelector(`[data-counter-for="${control.name}"]`);
  if (counter) counter.textContent = control.value.length;
}

function filterPictures(searchInput) {
  const query = searchInput.value.trim().toLowerCase();
  for (const option of searchInput.closest('.picker').querySelectorAll('.option')) {
    const names = `${option.textContent} ${option.control.value.replaceAll('_', ' ')}`;
    option.hidden = !names.toLowerCase().includes(query);
  }
}

/** Choosing a picture that is offered in its own color also chooses that color. */
function showSelectedPicture(radio) {
  const picker = radio.closest('.picker');
  const [image, label] = radio.closest('.option').querySelectorAll('img, span');
  picker
    .querySelector('.picker-selection')
    .replaceChildren(image.cloneNode(), label.cloneNode(true));
  if (radio.dataset.color) {
    radio.form.elements[picker.dataset.colorPath].value = radio.dataset.color;
  }
}

function tintPictures(colorInput) {
  const selector = `[data-color-path="${colorInput.name}"] img:not([data-color] + img)`;
  for (const image of document.querySelectorAll(selector)) {
    const url = new URL(image.src);
    url.searchParams.set('color', colorInput.value);
    image.src = url;
  }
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
  form.addEventListener('change', ({ target }) => {
    if (target.type === 'color') tintPictures(target);
  });
  form.addEventListener('keydown', (event) => {
    if (event.key === 'Enter' && event.target.matches('.picker input')) handlePickerEnter(event);
  });
}
