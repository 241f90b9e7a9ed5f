import type { CardText } from './CardText';

export const WANDS: CardText[] = [
  {
    name: 'Ace of Wands',
    keywords: ['inspiration', 'spark', 'potential'],
    upright:
      'A new desire arrives with real life in it. Take hold and make a start while it is hot.',
    reversedKeywords: ['false start', 'low energy'],
    reversed:
      'The spark is there but will not catch. Find out what is damping it before you add more fuel.',
  },
  {
    name: 'Two of Wands',
    keywords: ['planning', 'vision', 'decision'],
    upright:
      'From a safe height you can see a wider world. Choose your direction and draw up the plan that takes you there.',
    reversedKeywords: ['playing safe', 'poor planning'],
    reversed:
      'The familiar is keeping you indoors, or the plan has gaps that you sense. Work out the first real step.',
  },
  {
    name: 'Three of Wands',
    keywords: ['expansion', 'foresight', 'progress'],
    upright:
      'What you sent out is under way, and the first signs are good. Watch the horizon and make room for its return.',
    reversedKeywords: ['obstacles', 'slow returns'],
    reversed:
      'Your ships are later than you hoped. Use the wait to look for what the plan overlooked.',
  },
  {
    name: 'Four of Wands',
    keywords: ['celebration', 'home', 'welcome'],
    upright:
      'A foundation is laid and deserves a feast. Gather the people who helped, and enjoy belonging somewhere.',
    reversedKeywords: ['unsettled home', 'transition'],
    reversed:
      'Home or company feels less steady than it should. Mend the small frictions before you hang the garlands.',
  },
  {
    name: 'Five of Wands',
    keywords: ['rivalry', 'friction', 'contest'],
    upright:
      'Many wills are pushing at once and nobody is listening. Treat it as practice, and let the contest sharpen you.',
    reversedKeywords: ['avoided conflict', 'truce'],
    reversed:
      'The quarrel is either dying down or being swallowed. Make sure that the quiet comes from real agreement.',
  },
  {
    name: 'Six of Wands',
    keywords: ['victory', 'recognition', 'pride'],
    upright:
      'Your effort has succeeded where others can see it. Accept the praise, and remember who walked beside you.',
    reversedKeywords: ['lack of credit', 'vanity'],
    reversed:
      'The applause is missing, or has come to matter too much. Measure the work by your own standard.',
  },
  {
    name: 'Seven of Wands',
    keywords: ['defence', 'conviction', 'nerve'],
    upright:
      'What you have gained is being challenged. You hold the higher ground, so stand by your position.',
    reversedKeywords: ['overwhelm', 'giving ground'],
    reversed:
      'Defending every side has worn you down. Keep the one fight that matters and let the others pass.',
  },
  {
    name: 'Eight of Wands',
    keywords: ['speed', 'news', 'momentum'],
    upright:
      'The way is clear and things are moving quickly. Expect word soon, and be ready to act when it lands.',
    reversedKeywords: ['delay', 'haste'],
    reversed:
      'Messages cross and timing slips. Hurrying will scatter things further, so take them one at a time.',
  },
  {
    name: 'Nine of Wands',
    keywords: ['resilience', 'vigilance', 'grit'],
    upright:
      'You are bruised, but still standing and nearly through. Keep your boundary for one more effort.',
    reversedKeywords: ['fatigue', 'suspicion'],
    reversed:
      'Old wounds have you braced against blows that may never come. Lower your guard long enough to rest.',
  },
  {
    name: 'Ten of Wands',
    keywords: ['burden', 'duty', 'strain'],
    upright:
      'Success has left you carrying more than you can see past. The end is close, but ask how much of the load is yours.',
    reversedKeywords: ['letting go', 'burnout'],
    reversed:
      'The weight can no longer be borne this way. Hand some of it over, or set it down before it falls.',
  },
  {
    name: 'Page of Wands',
    keywords: ['curiosity', 'enthusiasm', 'news'],
    upright:
      'An idea or invitation stirs your sense of adventure. Explore it with a beginner’s freedom.',
    reversedKeywords: ['distraction', 'idle talk'],
    reversed:
      'Enthusiasm keeps darting to the next bright thing. Pick one idea and carry it past the talking stage.',
  },
  {
    name: 'Knight of Wands',
    keywords: ['adventure', 'passion', 'daring'],
    upright:
      'Passion wants movement, and boldness is favoured. Ride out, keeping a little fire for the journey home.',
    reversedKeywords: ['impatience', 'hot temper'],
    reversed:
      'Heat without direction is scorching what it touches. Let the first impulse pass before you act.',
  },
  {
    name: 'Queen of Wands',
    keywords: ['confidence', 'warmth', 'magnetism'],
    upright:
      'Your warmth draws people and chances toward you. Take up your full space and lead by encouragement.',
    reversedKeywords: ['jealousy', 'shaken confidence'],
    reversed:
      'Comparison has turned your fire inward or made it sharp. Go back to what makes you feel like yourself.',
  },
  {
    name: 'King of Wands',
    keywords: ['leadership', 'vision', 'enterprise'],
    upright:
      'You can see the whole venture and rouse others to it. Set the direction, and trust them with the details.',
    reversedKeywords: ['arrogance', 'high demands'],
    reversed:
      'A grand vision is running over the people who must carry it. Listen, and ask only what can be done.',
  },
];
