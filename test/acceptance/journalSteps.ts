import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  actAndSettle,
  pressButton,
  pressControl,
  restartApp,
} from '../support/renderApp';

/** Returns the stored entries of `type`, with `details` parsed. */
export function listStoredEntries({ databaseFile }, type) {
  return databaseFile
    .selectRows(
      'SELECT title, body, details, archived, updated_at AS updatedAt FROM entries JOIN entry_contents ON entry_id = id WHERE type = ?',
      [type],
    )
    .map(row => ({ ...row, details: JSON.parse(row.details) }));
}

export async function restartAndOpenEntry(services, title) {
  await restartApp(services);
  await pressControl('tab', 'Browse');
  await pressButton(new RegExp(`^${title}`));
}

export function fireStroke() {
  fireGestureHandler(getByGestureTestId('sigilCanvas'), [
    { x: 20, y: 20 },
    { x: 60, y: 90 },
    { x: 120, y: 40 },
    { x: 120, y: 40 },
  ]);
}

export async function drawStrokes(strokeCount) {
  for (let index = 0; index < strokeCount; index++) {
    await actAndSettle(fireStroke);
    // The stroke reaches the form on a timer, so its autosave needs a second interval.
    await actAndSettle();
  }
}
