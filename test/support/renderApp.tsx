import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeSafeAreaProvider } from '../fakes/fakeSafeArea';
import { createTestServices } from './journal';

// Longer than any animation or autosave interval, and shorter than a toast.
const SETTLE_DURATION_MS = 600;

const SafeAreaProvider = createFakeSafeAreaProvider(47, 34);

beforeEach(() => jest.useFakeTimers());

/** Runs `action`, then the promises, animations and autosaves that it starts. */
export async function actAndSettle(action = () => {}) {
  await act(async () => {
    action();
  });
  // React renders when an act ends. The second half runs the animations that those renders start.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / 2));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / 2));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={{ ...services, SafeAreaProvider }} />);
  await actAndSettle();
  return services;
}

/** Ends the app as the OS does: nothing more reaches the database. */
export async function killApp(services) {
  services.databaseFile.disconnectDriver();
  await actAndSettle(() => screen.unmount());
}

export async function restartApp(services) {
  await killApp(services);
  await renderApp(services);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await actAndSettle(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the input with `label`. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await actAndSettle(() => fireEvent.changeText(input, text));
}

export function advanceClock({ clock }, durationMs) {
  return actAndSettle(() => clock.advanceTime(durationMs));
}

export function setLifecycleState({ lifecycle }, state) {
  return actAndSettle(() => lifecycle.setState(state));
}

/** Opens a new editor from a tab. `typeName` is its name in the type picker. */
export async function openNewEditor(typeName) {
  await pressButton('New entry');
  await pressButton(new RegExp(`^${typeName}:`));
}

/** Chooses an item in the menu of Entry detail. */
export async function chooseEntryAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}
