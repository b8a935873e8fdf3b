import type { Signs } from './phrases';
import {
  BELLY,
  MANY,
  NOTHING,
  PEE,
  SHAKING,
  STRUGGLING,
  SWOLLEN,
  UNABLE,
  UPSET,
  VOMIT,
  WEAK,
} from './vocabulary';

const bloat: Signs = [
  `bloat*|gdv|torsion|distended|retching|retches, dry heav*|retch*, unproductive ${VOMIT}`,
  `${BELLY} + ${SWOLLEN}|tight|huge|massive|drum|barrel|twist*|flipped|bigger|rigid|enlarged|solid`,
  `${BELLY} ~ hard, hard ${BELLY}`,
  ['trying|tries|tried|wants to vomit|puke|throw_up|be_sick, heaving|gagging|retch*', NOTHING],
];

const seizure: Signs = [
  'seizure*|seizing|seized|convuls*, is|he|started|keeps|been|was|dog|puppy|still|stop fitting, he|has fitted',
  'had|having|has|from|after|in|like|this|it a|another|the|his_first|her_first|some_kind_of|some_sort_of fit',
  `having|had|two|2|${MANY}|first|second|third|another|cluster|epileptic fit|fits, fit|fits ~ lasted|lasting|going_on`,
  'twitching|jerking|thrashing|spasm* + floor|ground|whole_body|all_over, legs + paddling',
  `foam*|froth* + mouth, eyes ~ rolled|rolling back, tremors, ${SHAKING} + uncontrol*|violent*`,
  [
    `paddling|thrashing|${SHAKING}`,
    `stiff|rigid|fell_over|on_his_side|on_her_side, ${UNABLE} respond*|hear|recogni*|know_me|aware`,
  ],
  [
    'fell_over|on_his_side|on_her_side|went_stiff|went_rigid',
    'legs ~ going|kicking|moving, wet|peed himself|herself',
  ],
];

const breathing: Signs = [
  'choke|choked|choking|chocking|gasp*|suffocat*|strangl*|wheezing|cpr',
  'stuck|lodged|caught|wedged|jammed|blocking|blocked|closing + throat|windpipe|airway|roof_of',
  'stuck|lodged|wedged|jammed ~ ~ mouth, something in ~ throat, cough* ~ pink|froth',
  [
    'stuck, pawing|clawing at ~ mouth|throat|face',
    'gagging|coughing|panicking|frantic*|drooling|cant_swallow',
  ],
  `${UNABLE}|stopped|stops|stop|quit really|even|seem_to|be|think_he|think_he_is? breath*, ${STRUGGLING} ~ breath*|air`,
  'cant ~ breath|air, for air|breath, short|shortness of breath, breaths a|per minute, breathing problem*|issue*',
  `breathing|breaths + labour*|labored|shallow|rapid*|fast|quick*|heavy|heavily|hard|weird*|funny|strange*|odd*|wrong
   breathing|breaths + noisy|rasp*|rattl*|gurgl*|ragged|slow*|irregular|effort|difficult*|trouble|stopped|bad|sounds|sounding`,
  `breathing with|from ~ ${BELLY}, neck stretched, stretching ~ neck out, chest|sides ~ heaving`,
  'drowned|drowning, smoke inhalation, inhaled|breathed ~ smoke|water, went|was|been under ~ water, bottom of ~ pool',
];

const birth: Signs = [
  'dystocia|eclampsia|pyometra|stillborn, milk fever, birth canal, water|waters broke ~ hour*, green discharge ~ pup*',
  'pup|puppy ~ stuck half*|coming|inside|partway, pup|puppy ~ half|halfway out',
  [
    'in_labour|in_labor|into_labour|into_labor|whelp*|contractions|pregnant|birth|delivering|having_pup*|having_her_pup*|nursing',
    `stuck|straining|pushing|green|nothing|stopped|${SHAKING}|${WEAK}, no ~ pup*, for|been|over ~ hour*|hrs, hour*|hrs ago|since`,
  ],
  [
    'pushing|straining',
    'no|next|last|first|second|another more? pup|pups|puppy|puppies, pup* wont|not come|coming',
  ],
  ['unspayed|not_spayed|season|heat|vulva|vagina', 'pus, smelly|foul ~ discharge'],
];

const collapse: Signs = [
  'collaps*|unconscious|unresponsive|faint|fainted|fainting|faints|lifeless|coma|comatose|hypothermi*',
  'passed|passing|blacked|knocked out, out cold, keeled over, lost|losing consciousness, in shock, a stroke',
  'no|cant_feel_a|cant_find_a pulse|heartbeat, heart ~ stopped, not|non|barely conscious|responsive',
  'went|gone|is|he|all|completely|totally|and|lying limp|floppy, cant|wont|not|hard_to get_him_to|get_her_to|seem_to? wake|waking|rouse',
  'not|barely|hardly moving|responding|reacting, wont|not react',
  // Legs and balance.
  `cant|barely|hardly even|seem_to? stand|walk|move, ${UNABLE} get|getting|stand|standing back? up, too weak`,
  `${UNABLE} ~ his|her feet, ${UNABLE} lift|hold|raise ~ head, paraly*, cant|not use|using|feel ~ legs`,
  'drag* ~ legs|back_end|hind*, legs|back_end ~ gave|giving|given out|way, legs ~ not|stopped|wont work*, lost ~ use of',
  'stagger*, keeps falling|tipping|toppling over|down, walking|acting|looks|seems ~ drunk, lost|losing ~ balance',
  `sudden*|very|really|extremely ~ ${WEAK}`,
  // Gums, and signs from the brain.
  `gum|gums|tongue|lips|inside_of_his_mouth|inside_of_her_mouth + pale*|white|whitish|blue*|bluish|grey*|gray*|purpl*|yellow*
   gums|tongue ~ brick_red|bright_red|dark_red|paper|no_colour|no_color, turning|going|turned|gone blue, jaundice*`,
  'bumping|walking|crashing into walls|furniture|things, head ~ stuck|sudden*|stays|permanently ~ tilt*',
  ['circles|circling', 'tilt*|confused|falling'],
  'head pressing, press*|push* ~ head ~ wall|corner, head pressed ~ wall, eyes ~ flicking|darting ~ side|forth',
];

const sickness: Signs = [
  `keeps|kept|keep|projectile|still|severe on? ${UPSET}, ${UNABLE} stop* ${UPSET}, parvo*`,
  `${UPSET} + repeated*|constant*|nonstop|non_stop|continu*|over_and_over|again_and_again|everything|every_time_he_drinks`,
  `${UPSET}|sick ~ ${MANY} times|x, ${MANY} times ~ ${UPSET}, ${MANY} vomit*, third|fourth|fifth|sixth time ~ ${UPSET}`,
  `${UPSET} ~ all day|night|morning|evening|afternoon|weekend, ${UPSET} ~ minutes|mins|hour|hours|days|since`,
  `${UNABLE} even? keep*|kept|hold* any? water|food|anything|fluids ~ down, ${UNABLE} keep* down`,
  [UPSET, `${WEAK}|unvaccinated|hunched, ${UNABLE} ~ drink*|move`],
];

const urine: Signs = [
  `cant seem_to? pass|pass_any|do_a|have_a|go|get_any? ${PEE}, strain*|struggling ~ ${PEE}, blocked + bladder|urethra`,
  `not|no been|had_a|done_a|passed|passed_any|gone? ${PEE} at_all? since|all_day|today|in_over|for_over, no urine`,
  `not|no ~ ${PEE} ~ hours|hrs|days|a_day, stopped|not urinating|passing_urine`,
  [
    `trying|tries|tried|squat* ~ ${PEE}, squatting|squats|straining, lifting|cocking|lifts|cocks ~ leg`,
    `${NOTHING}|drop|drops|drips|dribble*|cries|crying|yelp*|scream*, no ${PEE}`,
  ],
];

export const ILLNESSES = { bloat, seizure, breathing, birth, collapse, sickness, urine };
