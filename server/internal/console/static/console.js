// Conveniences only: every page works without this script.

for (const element of document.querySelectorAll('[data-requires-script]')) {
  element.hidden = false;
}

for (const button of document.querySelectorAll('[data-print]')) {
  button.addEventListener('click', () => window.print());
}

for (const toggle of document.querySelectorAll('[data-select-all]')) {
  const checkboxes = [...toggle.closest('table').querySelectorAll('tbody [type=checkbox]')];
  toggle.addEventListener('change', () => {
    for (const checkbox of checkboxes) checkbox.checked = toggle.checked;
  });
  toggle.form.addEventListener('change', () => {
    toggle.checked = checkboxes.every((checkbox) => checkbox.checked);
    toggle.indeterminate = !toggle.checked && checkboxes.some((checkbox) => checkbox.checked);
  });
}

// The second click of a double click would replace the first response with that of a repeated request.
for (const button of document.querySelectorAll('form[method=post] button')) {
  button.addEventListener('click', (event) => {
    if (event.detail > 1) event.preventDefault();
  });
}
