import { screen } from '@testing-library/react-native';
import { addEntry, openTestJournal } from '../support/journal';
import {
  openNewEditor,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

describe('the dream editor', () => {
  it('shows every field on Entry detail', async () => {
    await renderApp();
    await openNewEditor('Dream');
    await typeText('The dream', 'A flooded library.');
    await pressControl('switch', 'Lucid dream');
    await typeText('Add a symbol', 'heron, green door');
    await pressButton('Add wonder');
    await typeText('Interpretation', 'I know the way.');
    await pressButton('Save dream');
    for (const text of [
      'A flooded library.',
      'Lucid dream',
      'heron',
      'green door',
      'wonder',
      'I know the way.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('suggests the symbols and emotions of earlier dreams', async () => {
    const context = await openTestJournal();
    await addEntry(context, 'dream', {
      details: { symbols: ['heron'], emotions: ['homesick'] },
    });
    await renderApp(context.services);
    await openNewEditor('Dream');
    expect(screen.getByRole('button', { name: 'Add heron' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Add homesick' }),
    ).toBeOnTheScreen();
  });
});
