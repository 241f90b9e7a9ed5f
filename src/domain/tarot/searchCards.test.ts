import { searchCards } from './searchCards';

describe('searchCards', () => {
  it.each([
    ['emp', ['The Empress', 'The Emperor']],
    ['  HIÉROPHANT\n', ['The Hierophant']],
    ['cups queen', ['Queen of Cups']],
    ['3 of cups', ['Three of Cups']],
    ['17', ['The Star']],
    ['ace coins', ['Ace of Pentacles']],
    ['judgment', ['Judgement']],
    ['the wheel', ['Wheel of Fortune']],
    ['(sun*', ['The Sun']],
    ['dragon', []],
  ])('maps %j to %j', (searchText, expectedNames) => {
    expect(searchCards(searchText).map(card => card.name)).toEqual(
      expectedNames,
    );
  });
});
