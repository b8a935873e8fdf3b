// What only sounds like an emergency. These phrases are taken out before the signs are looked for.
import { ATE, MEDICINES } from './hazards';

const SYMPTOM =
  'blood|bleed*|seizure*|vomit*|swelling|swollen|bloat*|chok*|pale|hard|lethargic|weak|retching|diarrhoea|broken|wound*|emergency|poisoned';
const LONG_AGO =
  'last_year|last_summer|last_winter|last_month|year_ago|years_ago|month_ago|months_ago|as_a_puppy|as_a_pup|in_the_past';

export const DENIALS = `
  no|not|never|without a|an|any|had_a|had_any|been|sign_of|signs_of|see_any|seem|look? ${SYMPTOM} or ${SYMPTOM}
  no|not|never|without a|an|any|had_a|had_any|been|sign_of|signs_of|see_any|seem|look? ${SYMPTOM}
  not|never actually|ever? ${ATE}|licked|chewed|drank|had any|it|them|one, never ${ATE}|had, non toxic`;

const FIGURES_OF_SPEECH = `
  chocolate|choc lab|labs|labrador*|brown|colour*|color*|coat*|cocker*|spaniel|poodle|cockapoo|dachshund|doodle
  coffee table|shop, vacuum|carpet cleaner, gum line|disease, glass door*, kong|puzzle toy, pine needles, toy poodle|breed*
  blood test*|work|result*|sample*|panel|line*|hound|donor, choke chain*|collar*, choking hazard*|risk, collapsible
  crate|pen|tent|tunnel collaps*, collapsing trachea, collaps*|passed_out ~ sofa|couch|bed|lap|nap|asleep
  i|we am|was|just|nearly|almost|really|can? cant|barely|hardly stand|walk|move|get_up|breathe, i|we|im are|am? not moving
  i|we just|have? ate|drank|had_a|had_some|gasped|fainted|collapsed|fell|broke, i|we got|took a|some
  cant stand the|other|being|it|when|my|our|him|her|cats|dogs|men|people|strangers|baths|having|still|to
  cant walk past|nicely|calmly|him|her|off|on_a|on_the_lead|on_lead|on_leash|to_heel|without_pulling
  not responding to|when ~ name|recall|command*|cue*|training|clicker|whistle|treats|call|called
  run|ran|runs over to|and, good|bad|right|better|perfect fit, fit|fits of, fitting a|the|his|her|in, dying to|for
  breath smell*|stink*, bad breath, hard time|to_tell|to_say, floppy ear*, emergency kit|fund|recall|stop|contact|cue
  chok* himself|herself? ~ lead|leash|pulls|pulling, twitching|paddling|jerking|breath* ~ ~ dream*|in_his_sleep|in_her_sleep
  parvo* vacc*|shot*|jab*|booster*, vacc*|shot*|jab*|booster* ~ parvo*, crushed up? the|his|her|it|ice|kibble|treats
  ${ATE}|took|had all? his|her|their usual|daily|worming|flea|morning? dinner|breakfast|food|kibble|meal*|treat*|pill|tablet
  ${ATE} ~ ${MEDICINES} ~ fine|happily|no_problem|as_prescribed`;

const GENERAL_QUESTIONS = `
  can|could|should|may|do|does a|my|the|our? dog|dogs|puppy|puppies|he eat|swallow
  prevent*|avoid*|protect*|risk_of|prone_to|in_case|if_he_ever|read_about|learn_about|heard_about ~ ~
  what|which are|is? the? early|warning|first? signs|symptoms ~ ~, what is|causes bloat|heatstroke|gdv|parvo*|pyometra
  how do|can|would|to i|you|we? recognise|recognize|spot|learn ~ ~
  how ~ stop|keep my|our|a|the? him|her|dog|puppy from? eating|chewing|licking|drinking|overheating|choking`;

const OLD_STORIES = `~ ~ ~ ${LONG_AGO}, used to ~, recovered|recovering from ~, history of ~`;

export const NOT_HAPPENING = [FIGURES_OF_SPEECH, GENERAL_QUESTIONS, OLD_STORIES];
