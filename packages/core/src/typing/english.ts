import { laterPieces, pieces } from './english-pieces.ts';
import { endingIn, goingOnWith, type Language } from './language.ts';

const anyOf = (words: string) => words.trim().split(/\s+/).join('|');

const DUE = 'due(?: date)?:?(?: by| on| before| for)?';
const PREPOSITIONS = anyOf(`
  about above across after against as at behind beside between beyond by dated despite during except
  excluding from including into like near of past per re regarding since than through thru towards
  under unlike versus via vs with without`);
const DETERMINERS = anyOf('a an the my our your his their its any every each no not');
const QUALIFIERS = anyOf(`
  last previous following next early late mid first second third fourth final other once twice
  black cyber good easter holiday palm ash shrove pancake`);
const NUMBERED_THINGS = anyOf(`
  invoice inv order po ref no\\. number aisle bay room unit item page size version v flat chapter
  score ratio scale`);
const TASK_VERBS = anyOf(`
  ask book bring buy call cancel chase check clean collect confirm do email file finish fix follow get
  give go make meet order pay phone pick post prepare print put remind renew reply review ring see send
  sign submit take tell text update visit water write`);

export const english: Language = {
  pieces,
  laterPieces,
  links: {
    plain: /(?:\s*[,(–-]\s*|\s+)(?:(?:on|of|starting(?:\s+on|\s+from)?)\s+)?/iy,
    toTime: /,?\s+(?:by|before)\s+/iy,
    range: /,?\s+(?:or|and|to|till?|until|through|thru|from|after|[&/+])\s+(?:on\s+|by\s+)?/iy,
  },
  leads: [
    ['other', endingIn(`(?:was|were|been|past|not|\\p{L}+n['’]t) (?:${DUE}|by|before|on|until)`)],
    ['other', endingIn(`(?:not|never|\\p{L}+n['’]t) (?!forget)(?:\\S+ ){1,4}before`)],
    ['other', endingIn('(?:day|night|week|month|hour)s? before')],
    ['other', endingIn('(?:affected|caused|damaged|delayed|followed|replaced) by')],
    ['statement', endingIn(`(?:is|are|be|falls?|\\p{L}+['’]s) ${DUE}`)],
    ['statement', endingIn('(?:if|unless) (?:\\S+ ){1,5}by')],
    ['topic', endingIn('(?:come|drop|pop|stand|swing) by')],
    ['deadline', endingIn(`${DUE}|by:?|on or before`)],
    ['before', endingIn('before')],
    ['on', endingIn('on|at|starting(?: on| from)?')],
    ['particle', endingIn('in|over|around')],
    ['topic', endingIn('for|to|till?|until|is|are|starts|ends|ending|commencing|effective|w/[ce]')],
    ['other', endingIn(`${PREPOSITIONS}|${DETERMINERS}|was|were|or|and`)],
  ],
  qualifiers: endingIn(QUALIFIERS),
  numbers: endingIn(`${NUMBERED_THINGS}|\\d+\\s*(?:or|and|[&–-])`),
  next: {
    apart: goingOnWith(
      anyOf(`
        a about and as asap at because but for from if in my on or otherwise our please pls re
        regarding so thanks the then to via when with`),
    ),
    task: goingOnWith(`(?:${TASK_VERBS})(?= \\S)`),
    more: goingOnWith('and|or|&'),
    verb: goingOnWith(`is|isn['’]t|was|will be|works|suits`),
  },
  needsName: endingIn(
    `${PREPOSITIONS}|for|to|and|or|cc|^(?:please )?(?:ask|call|chase|email|help|invite|meet|` +
      'pay|phone|remind|ring|see|tell|text|thank)',
  ),
};
