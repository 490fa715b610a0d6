// Gives a new machine the starting terms of the chosen type, unless the user has typed others.

const { kind, taxRatePct, managerSharePct } = document.querySelector('.form').elements;
const getDefaultPercent = () => (kind.value === 'changeMachine' ? '0' : '');

let previousDefault = getDefaultPercent();
kind.addEventListener('change', () => {
  for (const field of [taxRatePct, managerSharePct]) {
    if (field.value === previousDefault) field.value = getDefaultPercent();
  }
  previousDefault = getDefaultPercent();
});
