import type { DeviceConditions, FakeDevice } from '../fakes/device';

const CONDITIONS_KEY = 'deviceConditions';

declare global {
  interface Window {
    /** Lets browser tests change the conditions in a viewport that hides the controls. */
    deviceConditions: FakeDevice['conditions'];
  }
}

/** Connects the controls of preview.html and the browser's offline mode to `conditions`, which survive a reload. */
export function connectControls(conditions: FakeDevice['conditions']): void {
  conditions.setState(
    JSON.parse(sessionStorage.getItem(CONDITIONS_KEY) ?? '{}') as Partial<DeviceConditions>,
  );
  conditions.subscribe((state) => sessionStorage.setItem(CONDITIONS_KEY, JSON.stringify(state)));

  window.deviceConditions = conditions;
  window.addEventListener('offline', () => conditions.setState({ networkType: 'none' }));
  window.addEventListener('online', () => conditions.setState({ networkType: 'wifi' }));
  document
    .querySelectorAll<HTMLInputElement>('#controls input')
    .forEach((input) => connectInput(input, conditions));
  document.querySelector('#restart')?.addEventListener('click', () => location.reload());
  document.querySelector('#reinstall')?.addEventListener('click', reinstallApp);
}

/** An input's name is the condition that it sets. */
function connectInput(input: HTMLInputElement, conditions: FakeDevice['conditions']): void {
  const name = input.name as keyof DeviceConditions;
  const checkedValue = input.type === 'radio' ? input.value : true;
  const showState = (state: DeviceConditions) => {
    input.checked = state[name] === checkedValue;
  };
  showState(conditions.getState());
  conditions.subscribe(showState);
  input.addEventListener('change', () => conditions.setState({ [name]: input.checked && checkedValue }));
}

function reinstallApp(): void {
  // An earlier pagehide listener saves the database.
  window.addEventListener('pagehide', () => localStorage.clear());
  location.reload();
}
