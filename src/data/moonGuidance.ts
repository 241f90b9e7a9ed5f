import type { ZodiacElement } from './zodiac';

export type LunarStage = 'new' | 'waxing' | 'full' | 'waning';

export interface MoonGuidance {
  summary: string;
  description: string;
}

export const MOON_GUIDANCE: Record<
  LunarStage,
  Record<ZodiacElement, MoonGuidance>
> = {
  new: {
    fire: {
      summary: 'New: begin, dare, strike the spark',
      description:
        'A dark moon in a fire sign suits the venture you have been circling. Name it aloud and take one bold first step.',
    },
    earth: {
      summary: 'New: plant, plan work, start saving',
      description:
        'What begins now roots slowly and holds. Set an intention for work or savings that you can tend a little each day.',
    },
    air: {
      summary: 'New: study, sketch, make plans',
      description:
        'The mind is a clean page tonight. Open the book, draft the plan, or write down the question you mean to follow.',
    },
    water: {
      summary: 'New: listen inward, set a heart’s wish',
      description:
        'Sit in the quiet before you ask for anything. Choose how you want to feel by the full moon, and begin there.',
    },
  },
  waxing: {
    fire: {
      summary: 'Waxing: attract courage and success',
      description:
        'Growing light feeds a growing flame. Work for confidence, recognition and the nerve to be seen.',
    },
    earth: {
      summary: 'Waxing: attract money and health',
      description:
        'Steady increase is favoured. Feed a prosperity jar, tend the body, and add to whatever is already growing.',
    },
    air: {
      summary: 'Waxing: attract, speak up, befriend',
      description:
        'Words carry further now. Send the message, make the introduction, and work for friendship and good news.',
    },
    water: {
      summary: 'Waxing: attract love and healing',
      description:
        'The tide is coming in. Sweetening work, healing baths and small acts of tenderness all gather strength.',
    },
  },
  full: {
    fire: {
      summary: 'Full: power, courage, protection',
      description:
        'The moon is at her brightest and boldest. Charge your tools, renew your wards, and give your largest working its night.',
    },
    earth: {
      summary: 'Full: harvest, abundance, thanks',
      description:
        'Count what has ripened since the new moon. Give thanks for it, share a portion, and bless the home that holds it.',
    },
    air: {
      summary: 'Full: clarity, truth, justice',
      description:
        'Little stays hidden in this light. Ask for a clear answer, settle an agreement, or work for a fair outcome.',
    },
    water: {
      summary: 'Full: divination, dreams, intuition',
      description:
        'Intuition runs at high tide. Lay out the cards, set water in the moonlight, and keep this journal by the bed.',
    },
  },
  waning: {
    fire: {
      summary: 'Waning: release, banishing',
      description:
        'Let the shrinking light take old anger with it. Write down what must go, burn it safely, and carry the ash away.',
    },
    earth: {
      summary: 'Waning: shed debts and old habits',
      description:
        'This is a time for pruning. Pay something down, clear one shelf, and bury a habit that has stopped serving you.',
    },
    air: {
      summary: 'Waning: quiet gossip and worry',
      description:
        'Open a window and let stale talk out. Work to still rumours, untangle anxious thoughts and end an argument.',
    },
    water: {
      summary: 'Waning: cleanse, grieve, let go',
      description:
        'The tide is going out. Wash the threshold, take a salt bath, and give sorrow the time it asks for.',
    },
  },
};
