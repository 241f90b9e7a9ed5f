import type { CardText } from './CardText';

export const MAJOR_ARCANA: CardText[] = [
  {
    name: 'The Fool',
    keywords: ['beginnings', 'trust', 'freedom'],
    upright:
      'A road opens that you have never walked. Set out lightly, and let curiosity count for more than a finished plan.',
    reversedKeywords: ['recklessness', 'hesitation'],
    reversed:
      'You may be leaping without a glance, or lingering at the edge for fear of looking foolish. See where your foot will land, then decide.',
  },
  {
    name: 'The Magician',
    keywords: ['will', 'skill', 'manifestation'],
    upright:
      'Every tool you need is already on the table. Fix on one aim and give it your whole attention, and it will take form.',
    reversedKeywords: ['trickery', 'unused talent'],
    reversed:
      'Ability is being scattered, or used to dazzle rather than to build. Check that words and motives agree, your own included.',
  },
  {
    name: 'The High Priestess',
    keywords: ['intuition', 'mystery', 'stillness'],
    upright:
      'You know more than you can yet explain. Keep still, attend to your dreams, and let what is veiled show itself in its own time.',
    reversedKeywords: ['secrets', 'ignored instinct'],
    reversed:
      'Other voices have drowned out your own, or something is being kept from view. Withdraw until you can hear yourself again.',
  },
  {
    name: 'The Empress',
    keywords: ['abundance', 'nurture', 'growth'],
    upright:
      'What you have tended is ripening. Feed it generously, and take pleasure in the body and the living world.',
    reversedKeywords: ['depletion', 'smothering'],
    reversed:
      'Care has turned to hovering, or has all gone to others. Give things room to grow, and water your own ground.',
  },
  {
    name: 'The Emperor',
    keywords: ['structure', 'authority', 'order'],
    upright:
      'Firm ground is made from clear rules, steadily kept. Take charge, and guard what depends on you.',
    reversedKeywords: ['rigidity', 'domination'],
    reversed:
      'Control is held too tightly, or no one holds it at all. Ask which rules protect something and which only protect pride.',
  },
  {
    name: 'The Hierophant',
    keywords: ['tradition', 'teaching', 'belief'],
    upright:
      'Others have stood here before and left their wisdom behind. A teacher, a rite or a shared practice will carry you further than going alone.',
    reversedKeywords: ['dissent', 'personal belief'],
    reversed:
      'An inherited teaching no longer fits. You may question it, keep what rings true and find your own way of practice.',
  },
  {
    name: 'The Lovers',
    keywords: ['union', 'choice', 'values'],
    upright:
      'A bond or a decision asks for your whole heart. Choose what agrees with your deepest values, and meet it without disguise.',
    reversedKeywords: ['discord', 'divided heart'],
    reversed:
      'Two people, or two parts of you, are pulling apart. Name the difference honestly before you promise anything more.',
  },
  {
    name: 'The Chariot',
    keywords: ['resolve', 'direction', 'victory'],
    upright:
      'Opposing forces can be driven as one if your aim is steady. Hold your course, and you will win through.',
    reversedKeywords: ['drift', 'loss of control'],
    reversed:
      'There is much effort here and little steering. Slow down and settle where you are going before you press on.',
  },
  {
    name: 'Strength',
    keywords: ['courage', 'patience', 'gentleness'],
    upright:
      'What is fierce answers to a calm hand. Meet fear and anger with patience, and you will outlast what you could not overpower.',
    reversedKeywords: ['self-doubt', 'raw emotion'],
    reversed:
      'Doubt or temper has the upper hand for now. Your courage is tired rather than gone, so treat yourself kindly.',
  },
  {
    name: 'The Hermit',
    keywords: ['solitude', 'searching', 'wisdom'],
    upright:
      'Step away from the crowd and consult your own light. It shows only the next few paces, and that is enough.',
    reversedKeywords: ['isolation', 'withdrawal'],
    reversed:
      'A useful retreat may have become a hiding place. Bring what you have learned back down, and let someone in.',
  },
  {
    name: 'Wheel of Fortune',
    keywords: ['cycles', 'luck', 'turning point'],
    upright:
      'Events are turning by a force larger than your plans. Move with the change, and take the chance while it is rising.',
    reversedKeywords: ['setback', 'repeating patterns'],
    reversed:
      'The wheel is on its downward arc, and gripping will not halt it. Notice what keeps coming round, for that part you can change.',
  },
  {
    name: 'Justice',
    keywords: ['fairness', 'truth', 'consequence'],
    upright:
      'Matters will be weighed as they really are. Decide on the facts, and accept your own share of what follows.',
    reversedKeywords: ['unfairness', 'evasion'],
    reversed:
      'The scales are tilted by bias or by something left unsaid. Little will settle until someone owns their part.',
  },
  {
    name: 'The Hanged Man',
    keywords: ['surrender', 'pause', 'perspective'],
    upright:
      'Nothing is gained by struggling just now. Consent to the pause, and the matter will look different from where you wait.',
    reversedKeywords: ['stalling', 'needless sacrifice'],
    reversed:
      'Waiting has stopped teaching you anything. Ask whether the sacrifice still serves, and climb down if it does not.',
  },
  {
    name: 'Death',
    keywords: ['endings', 'change', 'release'],
    upright:
      'Something has run its full course. Let it end with honour, so that the ground is clear for what comes next.',
    reversedKeywords: ['clinging', 'stalled change'],
    reversed:
      'You are keeping alive what is ready to go. The ending will ask less of you than the long effort of delaying it.',
  },
  {
    name: 'Temperance',
    keywords: ['balance', 'healing', 'moderation'],
    upright:
      'Unlike things can be blended if you pour slowly. Take the middle way, and give the mending the time it needs.',
    reversedKeywords: ['excess', 'imbalance'],
    reversed:
      'One part of life is spilling over while another runs dry. Return to small, regular measures.',
  },
  {
    name: 'The Devil',
    keywords: ['attachment', 'temptation', 'shadow'],
    upright:
      'A habit, a hunger or a bargain has more of you than you meant to give. Look at it squarely, for the chain is looser than it feels.',
    reversedKeywords: ['release', 'reclaimed power'],
    reversed:
      'You have begun to see what binds you, and its hold is weakening. Take one practical step out, and expect it to call you back.',
  },
  {
    name: 'The Tower',
    keywords: ['upheaval', 'revelation', 'collapse'],
    upright:
      'What stood on a false footing gives way all at once. The shock is real, and so is the clear view that it leaves.',
    reversedKeywords: ['delayed upheaval', 'dread'],
    reversed:
      'The cracks are showing, though the walls still stand. Taking them down yourself will be gentler than waiting for the storm.',
  },
  {
    name: 'The Star',
    keywords: ['hope', 'renewal', 'serenity'],
    upright:
      'The worst has passed and the sky is clear. Let yourself be replenished, and steer by the hope that returns.',
    reversedKeywords: ['discouragement', 'lost faith'],
    reversed:
      'Hope feels distant and your gifts seem small. Tend one modest source of comfort until the cloud moves on.',
  },
  {
    name: 'The Moon',
    keywords: ['illusion', 'dreams', 'uncertainty'],
    upright:
      'The path runs through half-light, where fears look larger than they are. Go slowly, and trust instinct over appearances.',
    reversedKeywords: ['lifting confusion', 'truth'],
    reversed:
      'The mist is thinning and a fear or deception shows its true size. Sort what you know from what you only imagined.',
  },
  {
    name: 'The Sun',
    keywords: ['clarity', 'warmth', 'success'],
    upright:
      'What you hope for can stand in full daylight. Let yourself be seen, and trust the plain answer.',
    reversedKeywords: ['dimmed joy', 'overconfidence'],
    reversed:
      'The good is still there, though delay or high expectation has clouded it. Enjoy what has gone right without asking it to be perfect.',
  },
  {
    name: 'Judgement',
    keywords: ['awakening', 'reckoning', 'calling'],
    upright:
      'Something is calling you to rise to a larger life. Take honest stock of the past, forgive what you can, and answer.',
    reversedKeywords: ['self-reproach', 'avoidance'],
    reversed:
      'You have heard the call and are finding reasons to stay put. Learn from old mistakes without trying yourself for them again.',
  },
  {
    name: 'The World',
    keywords: ['completion', 'wholeness', 'arrival'],
    upright:
      'A long cycle closes and its pieces fit together. Mark how far you have come before you begin again.',
    reversedKeywords: ['loose ends', 'delay'],
    reversed:
      'The end is near, but one thread remains untied. Finish it properly, since a shortcut will only lead you back here.',
  },
];
