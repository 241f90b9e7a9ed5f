import { screen } from '@testing-library/react-native';
import { TAROT_CARDS } from '../../src/data/tarotCards';
import {
  openNewEditor,
  pressButton,
  pressControl,
  typeText,
} from '../support/renderApp';

// Fake time. Longer than the shuffle, deal and reveal of ten cards.
const DRAW_TIMEOUT_MS = 10_000;
const CARD_LABEL = /^(.+): (.+), (upright|reversed)$/;

export async function chooseSpread(spreadName) {
  await openNewEditor('Tarot');
  await pressControl('radio', spreadName);
}

export async function drawChosenSpread() {
  await pressButton('Draw');
  await screen.findByText(
    'Start over',
    {},
    { timeout: DRAW_TIMEOUT_MS, interval: 500 },
  );
}

export async function drawSpread(spreadName) {
  await chooseSpread(spreadName);
  await drawChosenSpread();
}

/** Picks a card in the open card picker. */
export async function pickCard(cardName) {
  await typeText('Search all 78 cards', cardName);
  await pressButton(cardName);
}

export async function saveReading() {
  await pressButton('Save as entry');
  await pressButton('Save reading');
}

/** Returns labels such as "Crown: The Sun, upright", in position order. */
export function listCardLabels() {
  return screen
    .queryAllByRole('button', { name: CARD_LABEL })
    .map(button => button.props.accessibilityLabel);
}

export function parseCardLabel(label) {
  const [, , name, orientation] = label.match(CARD_LABEL);
  const meaning = TAROT_CARDS.find(card => card.name === name)[orientation];
  return { name, meaning };
}
