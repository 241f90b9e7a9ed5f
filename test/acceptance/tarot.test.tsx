import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { saveNewSpell, SPELL_INTENT, SPELL_TITLE } from './spellSteps';
import { drawSpread, listCardLabels, parseCardLabel } from './tarotSteps';

describe('acceptance check 7: Celtic Cross', () => {
  it('deals ten distinct cards', async () => {
    await renderApp();
    await drawSpread('Celtic Cross');
    const cardNames = listCardLabels().map(label => parseCardLabel(label).name);
    expect(cardNames).toHaveLength(10);
    expect(new Set(cardNames).size).toBe(10);
  });

  it.each(['upright', 'reversed'])(
    'shows the meaning of each %s card when it is tapped',
    async orientation => {
      await renderApp();
      await drawSpread('Celtic Cross');
      const labels = listCardLabels().filter(label =>
        label.endsWith(orientation),
      );
      expect.hasAssertions();
      for (const label of labels) {
        await pressButton(label);
        expect(
          screen.getByText(parseCardLabel(label).meaning),
        ).toBeOnTheScreen();
      }
    },
  );

  it('shows a link to a spell on both entries', async () => {
    await renderApp();
    await saveNewSpell();
    await pressButton('Back');
    await drawSpread('Celtic Cross');
    await pressButton('Save as entry');
    await typeText('Title', 'About the new role');
    await pressButton('Link a spell');
    await pressButton(new RegExp(SPELL_TITLE));
    await pressButton('Save reading');

    await pressButton(new RegExp(SPELL_TITLE));
    expect(screen.getByText(`“${SPELL_INTENT}”`)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /About the new role/ }),
    ).toBeOnTheScreen();
  });
});
