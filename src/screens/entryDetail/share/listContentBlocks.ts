import { SPREADS } from '../../../data/spreads';
import { TAROT_CARDS } from '../../../data/tarotCards';
import type { Entry, EntryOf } from '../../../domain/entry/entry';
import { t } from '../../../i18n';
import type { DateFormatter } from '../../../i18n/dateFormatter';
import { joinWithDots } from '../../../i18n/formatText';
import { formatBlock } from './textBlocks';

function listSpellBlocks({ details }: EntryOf<'spell'>): string[] {
  const { categories, ingredients, steps, mood } = details;
  return [
    formatBlock(t('spell.intent'), [details.intent]),
    formatBlock(t('spell.categories'), [
      categories.map(category => t(`spell.category.${category}`)).join(', '),
    ]),
    formatBlock(
      t('spell.ingredients'),
      ingredients.map(({ name, qty }) => `- ${joinWithDots([name, qty])}`),
    ),
    formatBlock(
      t('spell.steps'),
      steps.map((step, index) => `${index + 1}. ${step}`),
    ),
    formatBlock(t('spell.mood'), [
      joinWithDots([
        details.moodWord,
        mood !== null && t('spell.moodValue', { mood }),
      ]),
    ]),
    formatBlock(t('spell.weather'), [details.weather]),
  ];
}

function listRitualBlocks({
  details: { sabbat, steps },
  body,
}: EntryOf<'ritual'>): string[] {
  return [
    formatBlock(t('ritual.sabbatLabel'), [
      sabbat && t(`ritual.sabbat.${sabbat}`),
    ]),
    formatBlock(
      t('ritual.steps'),
      steps.map(({ text, done }) => `${done ? '[x]' : '[ ]'} ${text}`),
    ),
    formatBlock(t('entry.notes'), [body]),
  ];
}

function listDreamBlocks({ details, body }: EntryOf<'dream'>): string[] {
  return [
    details.lucid ? t('dream.lucid') : '',
    formatBlock(t('dream.narrative'), [body]),
    formatBlock(t('dream.symbols'), [details.symbols.join(', ')]),
    formatBlock(t('dream.emotions'), [details.emotions.join(', ')]),
    formatBlock(t('dream.interpretation'), [details.interpretation]),
  ];
}

function listSigilBlocks(
  { details }: EntryOf<'sigil'>,
  { formatDate }: DateFormatter,
): string[] {
  const { activatedAt } = details;
  return [
    formatBlock(t('sigil.intent'), [details.intent]),
    formatBlock(t('sigil.activation'), [
      activatedAt === null
        ? t('sigil.notActivated')
        : t('sigil.activatedOn', {
            date: formatDate(new Date(activatedAt), 'dateLong'),
          }),
      details.activationMethod,
      details.activationNotes,
    ]),
  ];
}

function listTarotBlocks({ details, body }: EntryOf<'tarot'>): string[] {
  const spread = SPREADS[details.spreadId];
  const cardLines = details.cards.flatMap(({ cardId, position, reversed }) => {
    const card = TAROT_CARDS[cardId];
    const name = reversed
      ? t('share.reversed', { name: card.name })
      : card.name;
    return [
      `${position + 1}. ${spread.positions[position]}: ${name}`,
      reversed ? card.reversed : card.upright,
    ];
  });
  return [
    formatBlock(t('share.question'), [details.question]),
    formatBlock(spread.name, cardLines),
    formatBlock(t('entry.notes'), [body]),
  ];
}

/** Returns the paragraphs for the body and details of `entry`. A field without content gives an empty string. */
export function listContentBlocks(
  entry: Entry,
  dateFormatter: DateFormatter,
): string[] {
  switch (entry.type) {
    case 'spell':
      return listSpellBlocks(entry);
    case 'ritual':
      return listRitualBlocks(entry);
    case 'dream':
      return listDreamBlocks(entry);
    case 'sigil':
      return listSigilBlocks(entry, dateFormatter);
    case 'tarot':
      return listTarotBlocks(entry);
    case 'note':
    case 'voice':
      return [entry.body];
  }
}
