// Written in the notation of phrases.ts, against the text that words.ts makes: "she" reads as "he".
import type { Emergency } from './emergency';
import { ATE, BATTERIES, DRUGS, MEDICINES, OBJECTS, TASTED, TOXINS } from './hazards';

const UNABLE = 'cant|wont|not|barely|hardly';
const STRUGGLING = 'struggl*|trouble|difficult*|hard_time|fighting';
const BELLY = 'belly|stomach|tummy|abdomen|tum|bellys|stomachs|tummys';
const SWOLLEN = 'swollen|swell*|puffy|puffed|puffing_up|balloon*|blown_up|blowing_up|blew_up';
const EYE = 'eye|eyes|eyeball*';
const LIMB = 'leg|legs|paw|foot|hip|shoulder|jaw|tail|spine|neck|rib|ribs|bone';
const PEE = 'pee|peed|peeing|wee|weed|weeing|urinat*|urine|piss*|pass_water|passed_water';
const VOMIT = 'vomit*|puk*|barf*|threw_up|throw*_up|been_sick|being_sick|was_sick';
const UPSET = `${VOMIT}|diarrhoea|the_runs`;
const MANY =
  '3|4|5|6|7|8|9|10|11|12|15|20|three|four|five|six|seven|eight|nine|ten|dozen|several|multiple|many';
const WEAK = 'weak|lethargic|listless|floppy|wobbl*|stagger*|stumbl*|dazed|disoriented|confused';
const NOTHING = 'nothing|nothings|not_anything|without_anything|only_foam|just_foam';
const VEHICLE =
  'car|van|truck|lorry|bus|bike|bicycle|cyclist|motorbike|motorcycle|scooter|tractor|vehicle|suv|quad';
const VENOMOUS =
  'snake|adder|viper|rattlesnake|rattler|copperhead|cottonmouth|cobra|scorpion|spider|widow|jellyfish';

/** These raise the banner even in a general question or an old story. */
export const ALWAYS: Partial<Record<Emergency, string>> = {
  poison: 'poison|poisons|poisoned|poisoning|ratpoison',
  seizure: 'seizure*',
  bleeding: 'bleed*',
};

/** A sign is any one of its phrases. A pair needs a phrase from each half, anywhere in the message. */
export const SIGNS: Record<Emergency, (string | [string, string])[]> = {
  poison: [
    [TASTED, TOXINS],
    [
      `${TOXINS}|${MEDICINES}`,
      'is|are|was|were|all|half|now gone|missing, empty ~ box|bag|pack*|bottle|wrapper*, box|bag|pack*|bottle ~ empty, only ~ wrapper*',
    ],
    [TOXINS, `had|gave|fed him|her? some|one|two|a_few|a_couple|a_bit|a_lot|loads|half|${MANY}`],
    `had|gave|given|fed|took|got|grabbed|snatched|nicked|finished|sneaked|snuck ~ of? ${TOXINS}
     gave|given|took ~ ~ ${DRUGS}, ${TASTED} ~ ~ ${MEDICINES}, took|got|gave|given ~ my|our|human ~ ${MEDICINES}
     overdos*, double|triple|extra|wrong|twice_the|twice_his|twice_her dose*|dosage, too many|much ~ ${MEDICINES}
     wrong ${MEDICINES}, accidentally|mistakenly gave ~ ~ ${MEDICINES}|dose*, blue green algae, carbon monoxide`,
  ],
  swallowed: [
    `${ATE} ~ of? a|the|my? ${OBJECTS}, ${TASTED} ~ ~ ${BATTERIES}, blockage, obstruction, foreign body|object
     swallowed a|an|my|the|some|something|part|half|one|two|his|her|it|them
     string|thread|ribbon|floss|line ~ hanging|sticking|coming out|from`,
    [OBJECTS, `${ATE} it|them|one|some|half|part|most|a_piece|the_pieces, swallowed, went down ~ throat`],
    [BATTERIES, 'missing, cant find'],
  ],
  bloat: [
    `bloat*, gdv, torsion, distended, retching, dry heav*|retch*, unproductive ${VOMIT}
     ${BELLY} ~ ${SWOLLEN}|hard|tight|huge|drum|twisted|flipped|bigger|rigid|enlarged
     ${SWOLLEN}|hard|tight|twisted|rigid|enlarged ${BELLY}`,
    [`trying|tries|tried to vomit|puke|throw_up|be_sick, heaving, gagging, retch*`, `${NOTHING}|cant`],
  ],
  heat: [
    `heatstroke, sunstroke, heat|sun stroke|exhaustion, overheat*, over heated|heating
     left|locked|stuck|trapped|shut|was ~ hot car|van, temperature|temp|fever ~ 40|41|42|43|104|105|106|107|108`,
    [
      'hot|heatwave|sun|the_heat|this_heat|boiling|scorching|burning_up',
      `${WEAK}|collaps*|drooling|${VOMIT}, ${UNABLE} stop panting, ${UNABLE} get_up|stand|cool
       panting ~ heav*|hard|crazy|mad|nonstop|frantic*|excessive*|uncontrol*, heavy|frantic|excessive panting`,
    ],
  ],
  seizure: [
    `seizure*, seizing, seized, convuls*, is|he|started|keeps|been|was|dog|still|stop fitting, epileptic fit*
     had|having|has a|another|two|three|2|3|his_first|her_first|some_kind_of|some_sort_of? fit|fits
     foam*|froth* ~ mouth, mouth ~ foam*|froth*, eyes ~ rolled|rolling back, tremors
     shaking|twitching|jerking|trembling|spasming uncontrol*|violently, uncontrol*|violent* shaking|twitching|jerking`,
    [
      'paddling|jerking|twitching|thrashing|spasm*|shaking',
      `stiff|rigid|fell_over|drooling|on_his_side|on_her_side, ${UNABLE} respond*`,
    ],
  ],
  bite: [
    `snakebite, ${VENOMOUS} ~ bit|bite|bites|bitten|stung|sting|struck, ${VENOMOUS} got him|her|my
     bit|bitten|stung|struck|bite|tagged ~ ${VENOMOUS}, venom*, anaphyla*, allergic reaction, hives, welts
     face|muzzle|snout|throat|tongue|lips|lip|neck|head ~ ${SWOLLEN}, ${SWOLLEN} ~ face|muzzle|snout|throat|tongue|lips
     stung ~ mouth|throat|tongue|times|all_over, swarm*, ${ATE} a bee|wasp|hornet, paralysis tick, porcupine|quills`,
    ['stung|sting|stings|bee|bees|wasp*|hornet*', `${SWOLLEN}|${WEAK}|${VOMIT}|wheez*`],
  ],
  breathing: [
    `chok*, chocking, gasp*, suffocat*, strangled, drowned|drowning, cpr, smoke inhalation, inhaled|breathed ~ smoke
     ${UNABLE}|stopped|stops|stop really|even|seem_to|be? breath*, ${STRUGGLING} ~ breath*|air, cant ~ breath|air
     breath* ~ labour*|labored|shallow|rapid*|fast|heavy|heavily|hard|weird*|funny|strange*|noisy|raspy|ragged|slow*|odd*
     labour*|labored|shallow|rapid|raspy|heavy|fast breath*, breathing problem*|difficult*|trouble, short|shortness of breath
     stuck|lodged|caught|wedged ~ throat|windpipe|airway|roof_of, something in ~ throat, wheezing`,
    ['pawing|clawing at ~ mouth|throat', 'gagging|coughing|panic*|frantic*|stuck|drooling'],
  ],
  birth: [
    'dystocia, eclampsia, milk fever, pyometra, stillborn, stuck ~ birth, birth canal, pus ~ vulva|vagina, pup|puppy ~ stuck half*|coming',
    [
      'labour|labor|whelping|contractions|pregnant|giving_birth|gave_birth|delivering|having_puppies|having_her_puppies|having_pups|nursing',
      `stuck|straining|pushing|hour|hours|hrs|green|blood|shaking|trembling|${WEAK}, no ~ pup*`,
    ],
    ['pushing|straining', 'no|next|last|first|second|another more? pup|pups|puppy|puppies'],
    ['unspayed|not_spayed|season|heat', 'pus, smelly|foul ~ discharge'],
  ],
  eye: [
    `${EYE} ~ popped|popping|bulg*|protrud*|hanging|socket|punctured|scratched|injur*|blood|cut|swollen|sticking_out
     bulging|scratched|cut|poked|punctured|injured|stabbed|clawed|swollen his|her|the|an|him_in_the|her_in_the|in_the|my_dogs? left|right? ${EYE}
     thorn|stick|glass|splinter|seed|foxtail|stuck|splashed|sprayed|bleach|chemical* ~ in|into ~ ${EYE}
     ${UNABLE} open ~ ${EYE}, ${EYE} ~ ${UNABLE} open, sudden* ~ blind*|cant_see, gone|went blind, lost ~ sight|vision
     ${EYE} ~ sudden* ~ cloudy|blue|red, pupil* ~ different|uneven|unequal|bigger, glaucoma`,
    [EYE, 'squint* ~ pain*|red|cloudy, pain*|red|cloudy ~ squint*|shut, holding|keeping it shut|closed'],
  ],
  injury: [
    `hit|struck|clipped|knocked|dragged ~ by|with ~ ${VEHICLE}, ${VEHICLE} ~ hit|struck|clipped|knocked, hit by
     run|ran|reversed|backed|drove him|her? over, car|road|traffic accident|crash, kicked by, trampled, crushed, impaled, stabbed
     fell|fallen|jumped|leapt|fall|thrown ~ ~ balcony|roof|cliff|ledge|bridge|storey|story|height|moving_car
     fell|fallen|tumbled ~ window|stairs|deck|wall|feet|metres|meters, jumped out|from ~ window
     mauled, attacked by, dog|dogs|coyote* just? attacked my|our|him|her, bitten|bit by ~ dog|coyote|fox|raccoon|bat
     been|got|was shot, gunshot, electrocuted, electric shock, got shocked|zapped, chewed|bit ~ live|electric*|power cord|cable|wire
     broke|broken|snapped|dislocated his|her|a|its? front|back|hind? ${LIMB}, ${LIMB} ~ broken|dangling|angle|wrong_way|dislocated
     fractur*, bone ~ sticking|poking|showing|exposed, see the? bone|muscle, gash*, puncture*, lacerat*
     deep|open|gaping|big|huge|bad|bite cut|wound*, cut|wound ~ deep|gaping, torn|ripped|sliced|split|cut ~ skin|paw|pad|ear|side open
     stitches|incision|wound ~ open*|burst|split, guts|intestines ~ out, prolaps*, head injury|trauma, hit|banged his|her head
     scald*, boiling water|oil, hot oil, got|been|badly|is burned|burnt, burned|burnt his|her, chemical|bad|severe burn*
     screaming|crying|howling|yelping|writhing out? in|with pain, agony, severe|extreme|terrible|so_much|lot_of pain`,
    [
      'fell|fall|dropped|stepped_on|trod_on|landed|jumped_off',
      `screaming|limp|${WEAK}, ${UNABLE} ~ weight|stand|walk|move|moving`,
    ],
  ],
  bleeding: [
    'bleed*, bled, blood, bloodied, haemorrhag*|hemorrhag*, nosebleed*, tarry, bloody vomit|diarrhoea|stool*|poo*|urine|pee|wee|nose|discharge|foam|mouth|paw',
  ],
  collapse: [
    `collaps*, unconscious, unresponsive, non responsive, fainted|fainting|faints, passed|passing|blacked out, keeled over, lifeless, coma
     lost|losing consciousness, paraly*, in shock, hypothermi*, a stroke, no pulse|heartbeat, not conscious|responsive
     went|gone|is|he|all|completely|totally|and limp|floppy, cant|wont|not wake|waking|rouse, hard to wake, not|barely|hardly moving|responding
     cant|barely|hardly even|seem_to? stand|walk|move|get_up, wont|not get_up|getting_up|stand_up, too weak, ${UNABLE} lift|hold ~ head
     cant|not use|using|feel ~ legs, drag* ~ legs|back_end, legs ~ gave|giving|given out|way, legs ~ not|stopped work*, lost ~ use of
     gum|gums|tongue|lips ~ pale|white|blue|bluish|grey|gray|greyish|purple|yellow|brick_red|bright_red
     pale|white|blue|bluish|grey|gray|purple|yellow looking? gums|tongue, turning|going|turned blue, jaundice*
     stagger*, keeps falling, walking|acting|looks|seems ~ drunk, lost|losing ~ balance, sudden* ~ wobbly|disoriented|weak
     head pressing, press*|push* ~ head ~ wall|corner, head pressed ~ wall, eyes ~ flicking|darting ~ side|forth`,
  ],
  sickness: [
    `keeps|kept|keep|constant*|repeated*|continuous*|nonstop|non_stop|projectile|still|severe on? ${UPSET}, ${UNABLE} stop* ${UPSET}
     ${UPSET} ~ ${MANY} times|x, ${UPSET} ~ all day|night|morning|evening|afternoon, ${UPSET} ~ hour|hours|days|since
     ${UPSET} ~ repeatedly|constantly|nonstop|non_stop|continuously|over_and_over|again_and_again|minutes
     ${MANY} times ~ ${UPSET}, ${UNABLE} even? keep*|hold* any? water|food|anything|it ~ down, cant keep down, parvo*`,
    [UPSET, `${WEAK}|shaking|trembling|unvaccinated|hunched, ${UNABLE} ~ drink*|move`],
  ],
  urine: [
    `cant seem_to? pass|do_a|have_a|go? ${PEE}, strain*|struggling ~ ${PEE}, blocked bladder|urethra, bladder ~ blocked, no urine
     not been|had_a|done_a|passed|passed_any|been_able_to|gone? ${PEE} at_all? since|all_day|today|in_over|for_over
     not|no ~ ${PEE} ~ hours|hrs|days|a_day`,
    [
      `trying|tries|tried|squat* ~ ${PEE}, keeps squatting, lifting ~ leg`,
      `${NOTHING}|cant|drops|drips|dribble*, no ${PEE}`,
    ],
  ],
  other: ['is|its|an|have|help emergency, he|dog|puppy|pup is|be? dying, going|about to die, gonna die'],
};
