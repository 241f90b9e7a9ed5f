import { findWordsInFile } from '../support/databaseBytes';
import {
  chooseEntryAction,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../support/renderApp';
import { saveNewSpell, SPELL_INTENT, SPELL_TITLE } from './spellSteps';

async function saveAndDeleteSpell() {
  const services = await renderApp();
  await saveNewSpell();
  await chooseEntryAction('Delete entry');
  await pressButton('Delete');
  return services;
}

it('leaves no text of a deleted spell or its draft in the database file', async () => {
  const services = await saveAndDeleteSpell();
  expect(findWordsInFile(services, [SPELL_TITLE, SPELL_INTENT])).toEqual([]);
});

it('compacts on background after a deletion in an earlier process', async () => {
  const services = await saveAndDeleteSpell();
  await restartApp(services);
  services.databaseFile.beforeStatement = jest.fn();
  await setLifecycleState(services, 'background');
  expect(services.databaseFile.beforeStatement).toHaveBeenCalledWith('VACUUM');
});
