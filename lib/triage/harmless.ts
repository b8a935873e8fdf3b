// What only sounds like an emergency. Each phrase takes out as few words as it can, so a real sign beside it stays.
import { ATE, MEDICINES } from './hazards';
import { anyOf } from './phrases';

const DENY = 'no|not|never|without a|an|any|had_a|had_any|been|sign_of|signs_of|see_any|seem|look?';
const DENIABLE = anyOf(`
  blood vomit* swelling swollen bloat* chok* pale hard lethargic weak retching diarrhoea broken wound* emergency
  in_pain fever coughing drooling xylitol chocolate raisins grapes`);

const DENIALS = `
  ${DENY} ${DENIABLE} or ${DENIABLE}, ${DENY} ${DENIABLE}, not|never actually|ever? ${ATE}|licked|chewed|had any
  non toxic, xylitol|onion|garlic|alcohol|caffeine|chocolate free, from|of last year`;

const OTHER_MEANINGS = `
  chocolate|choc lab|labs|labrad*|brown|colour*|color*|coat*|cocker*|spaniel|poodle|cockapoo|dachshund|doodle|puppy|and_tan
  coffee table|shop, vacuum cleaner, gum line|disease, glass door*, pine needles, kong|puzzle|snake toy, * shaped
  toy poodle|breed*, named the|our|my|him|her? puppy|dog|pup? *, is|he|dog|puppy called *, name is *, hot dog|dogs
  blood test*|work|result*|sample*|panel|line*|hound|donor|boil*|curdling, in his|her|their blood, full|pure blood
  choke chain*|collar*, choking hazard*|risk, chok* himself|herself ~ lead|leash|pulls|pulling, teeth white
  crate|pen|playpen|cage|tent|tunnel|fence|gate|ramp|bed|routine|training|recall has? collaps*, collapsible
  collaps* his|her|the|our crate|pen|playpen|cage|tent|tunnel
  collaps*|passed_out|out_cold|knocked_out ~ ~ nap|asleep|snor*, passed out on ~ sofa|couch|bed|lap, pass* out treats|some
  cant stand the|other|being|it|when|my|our|him|cats|dogs|men|people|strangers|baths|having|still|to
  cant walk past|nicely|calmly|him|her|off|on_a|on_the_lead|on_lead|on_leash|to_heel|without_pulling
  not responding to|when ~ name|recall|command*|cue*|training|clicker|whistle|treats, not moving from|house|on_walks
  run|ran|runs over to|and|the_road|the_steps|the_basics, you run over, fit|fits of|in|into, fitting a|the|his|her|in
  dying to|for, drowning in toys|hair|fur|advice, breath smell*|stink*, hard time|to_tell|to_say, floppy ear*, ears are floppy
  emergency kit|fund|recall|stop|contact|cue, an eye on|out, eye contact, cut ~ nails|hair|fur, crushed up? ice|kibble|treats`;

const ABOUT_THE_OWNER = `
  i|we am|was|just|really|can? cant|barely|hardly stand|walk|get_up|breathe
  i|im|ive|we am|was|have|just|nearly? been|got|get? sick|choked|pregnant|collapse*|gasped|fainted|fell|broke|ate|drank|had_coffee`;

const EVERYDAY_LIFE = `
  ${ATE}|took|had all? his|her|their usual|daily|worming|flea|morning? dinner|breakfast|food|kibble|meal*|treat*|pill|tablet
  ${ATE} ~ ${MEDICINES} ~ happily|no_problem|as_prescribed, swallowed ~ tooth|teeth
  licked|licking|chewing my|his|her face|hand*|lips, sick|vomit*|throws_up|threw_up ~ in the car
  twitching|paddling|jerking ~ ~ dream*|in_his_sleep|in_her_sleep, parvo* + vaccine*|vaccination*|shot*|jab*|booster*`;

const TOPICS = anyOf(`
  bloat* gdv heatstroke heat_stroke overheat* choking drowning parvo* pyometra snake* stung hypothermia
  him_eating her_eating him_chewing her_chewing puppy_chewing dog_chewing`);

const GENERAL_QUESTIONS = `
  can|could|should|may|do|does a|my|the|our? dog|dogs|puppy|puppies|he eat|swallow
  prevent*|avoid*|risk_of|prone_to|in_case|if_he_ever|read_about|learn_about ~ ${TOPICS}
  what are|is|causes the? early|warning|first? signs|symptoms? of? ${TOPICS}, how ~ recogni*|spot|stop ~ ${TOPICS}`;

const OLD_STORIES = `
  got|been|was? hit|attacked|bitten|run_over|broke|broken|collapsed|swallowed|ate|${TOPICS} ~ last_year|last_month|last_summer|year*_ago|months_ago|as_a_pup*|in_the_past|before_we_got
  got|been|was? attacked|bitten ~ before, recovered|history from|of ${TOPICS}`;

/** Taken out of a message, in this order, before the signs are looked for. */
export const NOT_HAPPENING = [
  DENIALS,
  OTHER_MEANINGS,
  ABOUT_THE_OWNER,
  EVERYDAY_LIFE,
  GENERAL_QUESTIONS,
  OLD_STORIES,
];

/** Beside one of these, merely naming a toxin reports nothing. */
export const ASKS_IN_GENERAL = `
  how do|can|to|should|much|many, why|which|tips|teach|train*|whenever|alternative*|safe|ok|okay|allowed|instead
  can|could|should|do ~ eat|have|give|use|feed|take, bad|good|dangerous|toxic|harmful for|to, away from
  beg|begs|begging, i|we|im take|use|eat|love|keep|bake|eating|baking|ate`;
