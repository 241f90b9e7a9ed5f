import type { CardText } from './CardText';

export const PENTACLES: CardText[] = [
  {
    name: 'Ace of Pentacles',
    keywords: ['opportunity', 'prosperity', 'a seed'],
    upright:
      'A solid chance is placed in your hand, in work, money or health. Plant it in good ground and tend it.',
    reversedKeywords: ['missed chance', 'poor footing'],
    reversed:
      'A promising start may slip for lack of preparation. Check the costs before you count the harvest.',
  },
  {
    name: 'Two of Pentacles',
    keywords: ['juggling', 'flexibility', 'rhythm'],
    upright:
      'Several demands can be kept aloft if you stay light on your feet. Adjust as you go and keep an eye on the sums.',
    reversedKeywords: ['overcommitment', 'disorder'],
    reversed:
      'There is one thing too many in the air. Choose what to put down before chance chooses for you.',
  },
  {
    name: 'Three of Pentacles',
    keywords: ['teamwork', 'craft', 'learning'],
    upright:
      'Good work is rising from different skills joined to one plan. Offer yours, and value what the others know.',
    reversedKeywords: ['cross purposes', 'poor work'],
    reversed:
      'The builders are following different drawings. Agree on the plan and the standard before another stone is laid.',
  },
  {
    name: 'Four of Pentacles',
    keywords: ['security', 'saving', 'control'],
    upright:
      'You have made something safe and want to keep it so. Save wisely, but notice what closed hands cannot receive.',
    reversedKeywords: ['loosened grip', 'money worries'],
    reversed:
      'Fear about having enough is leading you to hoard or to squander. Work out what you need, and let the rest move.',
  },
  {
    name: 'Five of Pentacles',
    keywords: ['hardship', 'exclusion', 'need'],
    upright:
      'This is a cold stretch, and you may feel shut out. There is a lit window close by, and no shame in knocking.',
    reversedKeywords: ['relief', 'help accepted'],
    reversed:
      'The lean season is starting to ease. Take the shelter offered and rebuild a little at a time.',
  },
  {
    name: 'Six of Pentacles',
    keywords: ['generosity', 'sharing', 'support'],
    upright:
      'Help is flowing from where there is plenty to where there is need. Give fairly or receive gladly, whichever is your turn.',
    reversedKeywords: ['debt', 'strings attached'],
    reversed:
      'A gift carries conditions, or the giving runs only one way. Look at who is holding the scales.',
  },
  {
    name: 'Seven of Pentacles',
    keywords: ['patience', 'assessment', 'investment'],
    upright:
      'The crop is growing but is not yet ripe. Pause to judge what your labour is yielding, and give it time.',
    reversedKeywords: ['poor return', 'impatience'],
    reversed:
      'Much effort has brought little fruit. Decide honestly whether it needs another season or another field.',
  },
  {
    name: 'Eight of Pentacles',
    keywords: ['diligence', 'practice', 'mastery'],
    upright:
      'Skill comes from doing the same thing again with care. Stay at the bench, for each piece is better than the last.',
    reversedKeywords: ['perfectionism', 'drudgery'],
    reversed:
      'The work has become either mechanical or never good enough. Remember what it is for.',
  },
  {
    name: 'Nine of Pentacles',
    keywords: ['independence', 'comfort', 'reward'],
    upright:
      'Your own discipline has grown this garden. Walk in it at leisure and enjoy your own company.',
    reversedKeywords: ['overwork', 'keeping up appearances'],
    reversed:
      'Comfort is costing too much, or rests on someone else’s favour. Seek the kind that you can sustain yourself.',
  },
  {
    name: 'Ten of Pentacles',
    keywords: ['legacy', 'family', 'lasting wealth'],
    upright:
      'What is built now can outlast you. Think in generations, and draw on what your elders handed down.',
    reversedKeywords: ['family dispute', 'instability'],
    reversed:
      'Money or expectation is straining the household. Decide which parts of the inheritance you want to carry on.',
  },
  {
    name: 'Page of Pentacles',
    keywords: ['study', 'promise', 'practicality'],
    upright:
      'A practical ambition is worth a closer look. Become its student, and begin with the first lesson.',
    reversedKeywords: ['procrastination', 'lost focus'],
    reversed:
      'The plan is admired often and worked on seldom. Set one small task and finish it today.',
  },
  {
    name: 'Knight of Pentacles',
    keywords: ['steadiness', 'routine', 'reliability'],
    upright:
      'Slow, thorough effort will bring this in. Keep your word and plough to the end of the row.',
    reversedKeywords: ['stagnation', 'stubbornness'],
    reversed:
      'A good routine has worn into a rut. Change one habit and see what starts to move.',
  },
  {
    name: 'Queen of Pentacles',
    keywords: ['care', 'resourcefulness', 'home'],
    upright:
      'Love shows itself here in meals, shelter and good sense. Look after the everyday things and the rest will thrive.',
    reversedKeywords: ['self-neglect', 'domestic strain'],
    reversed:
      'Providing for everyone has left little for you. Put your own health and ground back on the list.',
  },
  {
    name: 'King of Pentacles',
    keywords: ['abundance', 'stewardship', 'stability'],
    upright:
      'Patient management has brought real security. Use it generously, and favour what is proven.',
    reversedKeywords: ['greed', 'possessiveness'],
    reversed:
      'Worth is being counted only in what can be owned. Ask what the wealth was meant to make possible.',
  },
];
