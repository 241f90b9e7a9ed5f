import { screen } from '@testing-library/react-native';
import { chooseEntryAction, renderApp } from '../support/renderApp';
import { renderUnlockedApp } from './lockSteps';
import { saveNewSpell, SPELL_TITLE } from './spellSteps';

describe('sharing an entry', () => {
  it('does not lock the journal', async () => {
    const { shareSheet } = await renderUnlockedApp();
    await saveNewSpell();
    await chooseEntryAction('Share as text');
    expect(shareSheet.sharedItems).toHaveLength(1);
    expect(
      screen.getByRole('heading', { name: SPELL_TITLE }),
    ).toBeOnTheScreen();
  });

  it('shows a message when the share sheet fails', async () => {
    const { shareSheet } = await renderApp();
    shareSheet.shouldFail = true;
    await saveNewSpell();
    await chooseEntryAction('Share as text');
    expect(
      screen.getByText(/^This entry couldn’t be shared/),
    ).toBeOnTheScreen();
  });
});
