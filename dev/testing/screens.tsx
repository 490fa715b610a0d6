import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createRuntimeLoader } from '../../src/services/startup';
import type { FakeDevice } from '../fakes/device';

/** Launches the app on `device`. Call `screen.unmount()` first to simulate killing it. */
export async function renderApp({ adapters }: FakeDevice): Promise<void> {
  render(<App adapters={adapters} loadRuntime={createRuntimeLoader(adapters)} />);
  await flushUpdates();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** Presses twice with no render in between. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await flushUpdates();
}

export async function toggleSwitch(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Fills in Meter entry without saving. */
export async function enterReadings(inText: string, outText: string): Promise<void> {
  await enterText('In', inText);
  await enterText('Out', outText);
}

/** A tab's label can end with its badge. */
export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d|$)`)));
  await flushUpdates();
}

/** Launches the app, then starts or resumes the visit at a venue. */
export async function renderVisitScreen(device: FakeDevice, venueName = 'Bar Centrale'): Promise<void> {
  await renderApp(device);
  await openTab('Venues');
  await pressButton(new RegExp(`^${venueName}`));
  await pressButton(/^(Start|Resume) visit$/);
}

/** Launches the app, then goes to Total count of the open or rejected visit at Bar Centrale. */
export async function openTotalCount(device: FakeDevice): Promise<void> {
  await renderApp(device);
  await pressButton(/Bar Centrale/);
  await pressButton('Close visit');
}

/** Waits for the promises and zero-delay timers that an interaction started. */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
}

/** Fills in and submits the Sign-in screen. */
export async function submitSignIn({
  username,
  password,
}: {
  username: string;
  password: string;
}): Promise<void> {
  await enterText('Username', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}
