import type { CardText } from './CardText';

export const SWORDS: CardText[] = [
  {
    name: 'Ace of Swords',
    keywords: ['insight', 'truth', 'breakthrough'],
    upright:
      'One clear thought cuts through the tangle. Say what is true and build your decision on it.',
    reversedKeywords: ['confusion', 'misjudgement'],
    reversed:
      'The facts are muddled, or are being used to wound. Learn more before you make the cut.',
  },
  {
    name: 'Two of Swords',
    keywords: ['stalemate', 'indecision', 'truce'],
    upright:
      'You are holding two choices at arm’s length so as to feel neither. The balance cannot last, so lift the blindfold.',
    reversedKeywords: ['overload', 'forced choice'],
    reversed:
      'The deadlock is breaking whether you are ready or not. More opinions will not help; decide on what you already know.',
  },
  {
    name: 'Three of Swords',
    keywords: ['heartbreak', 'sorrow', 'hard truth'],
    upright:
      'A painful truth has reached the heart. Let it hurt honestly, as rain has to fall before it clears.',
    reversedKeywords: ['healing', 'lingering hurt'],
    reversed:
      'An old wound is ready to close. Stop rehearsing the words that made it, and draw them out one by one.',
  },
  {
    name: 'Four of Swords',
    keywords: ['rest', 'retreat', 'recovery'],
    upright:
      'Lay the struggle aside for a while. Quiet and sleep will mend what further thinking cannot.',
    reversedKeywords: ['restlessness', 'reawakening'],
    reversed:
      'Either rest has been refused too long or it has done its work. Ask your body which, and return slowly.',
  },
  {
    name: 'Five of Swords',
    keywords: ['conflict', 'hollow victory', 'pride'],
    upright:
      'This fight can be won at a price that spoils the prize. Count what you would lose by having the last word.',
    reversedKeywords: ['amends', 'old resentment'],
    reversed:
      'The quarrel is spent, though its taste remains. Make peace if you can, and walk away if you cannot.',
  },
  {
    name: 'Six of Swords',
    keywords: ['passage', 'transition', 'relief'],
    upright:
      'You are leaving troubled water for a calmer shore. Some sadness travels with you, and the crossing is still right.',
    reversedKeywords: ['baggage', 'delayed departure'],
    reversed:
      'Something unfinished keeps drawing the boat back. Settle it, or accept that it cannot come along.',
  },
  {
    name: 'Seven of Swords',
    keywords: ['stealth', 'strategy', 'deception'],
    upright:
      'Not everything is being done in the open. Keep your own counsel, and watch for what is quietly carried off.',
    reversedKeywords: ['exposure', 'confession'],
    reversed:
      'What was concealed is coming to light. Own your part early, starting with what you have told yourself.',
  },
  {
    name: 'Eight of Swords',
    keywords: ['restriction', 'fear', 'helplessness'],
    upright:
      'You feel hemmed in on every side, yet the bindings are loose. Test the belief that says there is no way out.',
    reversedKeywords: ['new perspective', 'freedom'],
    reversed:
      'You are starting to see the gaps in the fence. One small act of your own choosing leads to the next.',
  },
  {
    name: 'Nine of Swords',
    keywords: ['anxiety', 'sleeplessness', 'dread'],
    upright:
      'Worry grows enormous in the dark. Speak it aloud to someone, and look at it again by day.',
    reversedKeywords: ['easing fear', 'reaching out'],
    reversed:
      'The long night is nearing its end, unless shame keeps it secret. Accept the help that is within reach.',
  },
  {
    name: 'Ten of Swords',
    keywords: ['painful ending', 'defeat', 'finality'],
    upright:
      'It is over, and no more effort is owed to it. Lie still a moment, for the sky is already lightening.',
    reversedKeywords: ['survival', 'slow recovery'],
    reversed:
      'The lowest point is behind you. Get up gently, and do not return to what brought you down.',
  },
  {
    name: 'Page of Swords',
    keywords: ['inquiry', 'alertness', 'ideas'],
    upright:
      'A quick mind has caught wind of something. Ask your questions and check the answers for yourself.',
    reversedKeywords: ['rumour', 'careless words'],
    reversed:
      'Talk is running ahead of knowledge. Hold back until you have the facts and mean to act on them.',
  },
  {
    name: 'Knight of Swords',
    keywords: ['drive', 'directness', 'ambition'],
    upright:
      'The aim is clear and the moment favours speed. Make your case and go straight at it.',
    reversedKeywords: ['rashness', 'bluntness'],
    reversed:
      'The charge has outrun its reasons and may trample someone. Rein in and look at the ground ahead.',
  },
  {
    name: 'Queen of Swords',
    keywords: ['discernment', 'candour', 'independence'],
    upright:
      'Experience has taught you to see things as they are. Speak plainly and set your terms without cruelty.',
    reversedKeywords: ['coldness', 'bitterness'],
    reversed:
      'An old hurt is lending its edge to your judgement. Let some warmth in before you give the verdict.',
  },
  {
    name: 'King of Swords',
    keywords: ['reason', 'integrity', 'judgement'],
    upright:
      'The matter calls for a cool head and firm principle. Weigh the evidence, take sound advice and rule fairly.',
    reversedKeywords: ['harshness', 'misused power'],
    reversed:
      'Cleverness is serving control rather than truth. Question any argument that leaves no room for mercy.',
  },
];
