import backup from './backup.json';
import browse from './browse.json';
import common from './common.json';
import dream from './dream.json';
import editor from './editor.json';
import entry from './entry.json';
import followUp from './followUp.json';
import home from './home.json';
import insights from './insights.json';
import lock from './lock.json';
import moon from './moon.json';
import note from './note.json';
import premium from './premium.json';
import review from './review.json';
import ritual from './ritual.json';
import settings from './settings.json';
import share from './share.json';
import sigil from './sigil.json';
import spell from './spell.json';
import tarot from './tarot.json';
import validation from './validation.json';
import voice from './voice.json';

export const en = {
  backup,
  browse,
  common,
  dream,
  editor,
  entry,
  followUp,
  home,
  insights,
  lock,
  moon,
  note,
  premium,
  review,
  ritual,
  settings,
  share,
  sigil,
  spell,
  tarot,
  validation,
  voice,
};
