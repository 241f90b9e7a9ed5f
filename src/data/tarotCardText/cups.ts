import type { CardText } from './CardText';

export const CUPS: CardText[] = [
  {
    name: 'Ace of Cups',
    keywords: ['love', 'openness', 'compassion'],
    upright:
      'Feeling wells up fresh and overflows. Receive the affection or inspiration on offer, and let it move you.',
    reversedKeywords: ['held-back feeling', 'emptiness'],
    reversed:
      'The heart is stopped up, or has been poured out too long. Fill your own cup before you offer it again.',
  },
  {
    name: 'Two of Cups',
    keywords: ['partnership', 'attraction', 'accord'],
    upright:
      'Two people meet as equals, and each has something to give. A bond made or mended now can be trusted to grow.',
    reversedKeywords: ['imbalance', 'estrangement'],
    reversed:
      'The exchange between you has become uneven. Speak about it while the distance is still small.',
  },
  {
    name: 'Three of Cups',
    keywords: ['friendship', 'joy', 'community'],
    upright:
      'Gladness grows by being shared. Seek out your circle and raise a glass to one another.',
    reversedKeywords: ['gossip', 'overindulgence'],
    reversed:
      'Company has become draining, or someone is being left out. Step back and notice which friendships nourish you.',
  },
  {
    name: 'Four of Cups',
    keywords: ['apathy', 'reflection', 'discontent'],
    upright:
      'Nothing before you seems worth reaching for. Take your time, but look up, because something is being offered that you have not seen.',
    reversedKeywords: ['renewed interest', 'acceptance'],
    reversed:
      'A long flat mood begins to lift. Say yes to one thing and let appetite follow.',
  },
  {
    name: 'Five of Cups',
    keywords: ['loss', 'regret', 'mourning'],
    upright:
      'Something has been spilled, and it is right to grieve it. When you are ready to turn round, two cups are still standing.',
    reversedKeywords: ['forgiveness', 'recovery'],
    reversed:
      'Sorrow is loosening its hold. Gather what remains, forgive what you can and cross the bridge home.',
  },
  {
    name: 'Six of Cups',
    keywords: ['memory', 'innocence', 'kindness'],
    upright:
      'The past returns with something sweet in its hands. An old friend or a simple kindness reminds you who you were.',
    reversedKeywords: ['living in the past', 'leaving home'],
    reversed:
      'Memory has made the old days kinder than they were. Keep the gift they gave you, and live where you are.',
  },
  {
    name: 'Seven of Cups',
    keywords: ['choices', 'fantasy', 'wishes'],
    upright:
      'Many visions glitter, and not all of them are real. Look inside each one before you reach.',
    reversedKeywords: ['focus', 'disillusion'],
    reversed:
      'The daydreams are clearing and fewer options remain. Choose the one that still looks good by morning.',
  },
  {
    name: 'Eight of Cups',
    keywords: ['departure', 'seeking', 'letting go'],
    upright:
      'What you built is sound, yet it no longer feeds you. You are allowed to leave it and look for something deeper.',
    reversedKeywords: ['fear of leaving', 'wandering'],
    reversed:
      'You hover between staying and going. Ask whether you are moving toward something or only away.',
  },
  {
    name: 'Nine of Cups',
    keywords: ['contentment', 'wishes', 'pleasure'],
    upright:
      'A wish is coming good. Sit down to it with gratitude, and enjoy it without apology.',
    reversedKeywords: ['smugness', 'hollow reward'],
    reversed:
      'You have what you asked for and still feel a lack. Look for the need that lay beneath the wish.',
  },
  {
    name: 'Ten of Cups',
    keywords: ['harmony', 'family', 'fulfilment'],
    upright:
      'Lasting happiness is found among the people you call home. Notice it while you are standing in it.',
    reversedKeywords: ['strained ties', 'false ideal'],
    reversed:
      'Life at home does not match the picture you hold of it. Put the picture down and attend to the people.',
  },
  {
    name: 'Page of Cups',
    keywords: ['wonder', 'tenderness', 'a message'],
    upright:
      'A gentle message or an odd intuition surfaces. Greet it with an open mind, however unlikely it seems.',
    reversedKeywords: ['touchiness', 'blocked imagination'],
    reversed:
      'Feelings bruise easily and retreat into make-believe. Give them a safe outlet before you take them as fact.',
  },
  {
    name: 'Knight of Cups',
    keywords: ['romance', 'invitation', 'idealism'],
    upright:
      'An offer comes from the heart, or is yours to make. Follow what you find beautiful, at a graceful pace.',
    reversedKeywords: ['moodiness', 'empty promises'],
    reversed:
      'Charm is outrunning substance. Wait to see whether the fine words turn into deeds.',
  },
  {
    name: 'Queen of Cups',
    keywords: ['empathy', 'intuition', 'calm'],
    upright:
      'Listen beneath what is said. Your compassion and your instinct are both sound guides here.',
    reversedKeywords: ['overgiving', 'blurred boundaries'],
    reversed:
      'You have taken in so much feeling that it is hard to tell which is yours. Come back to shore and care for yourself.',
  },
  {
    name: 'King of Cups',
    keywords: ['composure', 'wisdom', 'diplomacy'],
    upright:
      'You can feel deeply and remain steady on rough water. Offer the calm counsel that the moment needs.',
    reversedKeywords: ['repression', 'manipulation'],
    reversed:
      'A smooth surface hides feeling that is coming out sideways. Name it plainly, and be wary of anyone who plays on yours.',
  },
];
