import { ATE, BATTERIES, DRUGS, MEDICINES, OBJECTS, TASTED, TOXINS, VEHICLES, VENOMOUS } from './hazards';
import type { Signs } from './phrases';
import { EYE, FACE, LIMB, MANY, PEE, POO, SHAKING, SWOLLEN, UNABLE, VOMIT, WEAK } from './vocabulary';

/** What is left behind when nobody saw it eaten. */
const TRACES = `gone|missing|vanished|disappeared|empty|wrapper*|crumbs|guilty|shredded|ripped|torn|destroyed
  scattered|spilled|spilt|leaking|punctured|teeth_marks|tooth_marks|cant_find, is|was|wide open, lid ~ off`;

const poison: Signs = [
  [TOXINS, `${TASTED}, ${TRACES}, ${VOMIT}|${WEAK}|${SHAKING}|foaming`],
  [
    TOXINS,
    `had|gave|fed|got him|her? it|some|one|two|2|a_few|a_couple|a_bit|a_lot|a_lick|loads|half|${MANY}`,
  ],
  `had|gave|given|fed|feeding|took|got|grabbed|finished|bit ~ of? ${TOXINS}, gave|given|took ~ ~ ${DRUGS}`,
  // Someone else's medicine, or too much of the dog's own.
  `${TASTED} ~ ~ ${MEDICINES}, took|got|gave|given|had ~ my|our|human ~ ${MEDICINES}, wrong ${MEDICINES}`,
  [
    MEDICINES,
    `${TRACES}, ${TASTED}|grabbed|got it|them|one|some|the_lot, ${TASTED} ~ bottle|packet|pack|strip`,
  ],
  [
    `${MEDICINES}|dose*|dosage`,
    'accidentally|mistakenly|mixed_up|mine|by_mistake|by_accident|too_many|too_much, gave|given|had ~ twice',
  ],
  'overdos*, double|triple|extra|wrong|times_the|times_his|times_her|twice_the dose*|dosage, dosed ~ twice',
  'blue green algae, carbon monoxide, inhaled|breathed ~ fumes|gas',
];

const swallowed: Signs = [
  `${ATE} ~ of? a|the|my? ${OBJECTS}, ${TASTED} ~ ~ ${BATTERIES}, swallowed, blockage|obstruction, foreign body|object`,
  [OBJECTS, `${ATE} it|them|one|some|half|part|most|a_piece|the_pieces, went|gone down ~ throat|whole|hatch`],
  [`${OBJECTS} + gone|missing`, `${VOMIT}|gagging|coughing|${WEAK}`],
  'carcass|skewer*|cob|needle|chicken_bones|cooked_bones ~ gone|missing|disappeared',
  [BATTERIES, 'missing|cant_find|is_gone|are_gone|chewed'],
  'string|thread|ribbon|floss|line ~ hanging|sticking|coming out|from, hook|fishhook ~ lip|mouth|tongue|paw|nose',
];

const heat: Signs = [
  'heatstroke|sunstroke|overheat*, heat|sun stroke|exhaustion, over heated|heating, hot car|van',
  'temperature|temp|fever|thermometer ~ 40|41|42|43|104|105|106|107|108',
  [
    'hot|heatwave|sun|the_heat|this_heat|boiling|scorching|degree*, left|locked|shut|forgot ~ in ~ car|van|conservatory',
    `${WEAK}|collaps*|confused|drooling|glazed|glassy|${VOMIT}, ${UNABLE} stop_panting|get_up|stand|cool
     panting + heav*|hard|crazy|mad|nonstop|frantic*|excessive*|uncontrol*`,
  ],
];

const bite: Signs = [
  `snakebite|venom*|fang*, ${VENOMOUS} + bit|bite|bitten|stung|sting|struck|tagged|got_him|got_her|got_my`,
  `stung|sting|stings + mouth|throat|tongue|times|all_over|${MANY}, swarm*, ${ATE}|caught a bee|wasp|hornet`,
  'wasp|wasps|hornet|hornets|bees nest, paralysis tick, porcupine|quills, processionary',
  // An allergic reaction.
  `anaphyla*|hives|welts, allergic reaction, ${FACE} + ${SWOLLEN}`,
  ['stung|sting|stings|bee|bees|wasp*|hornet*', `${SWOLLEN}|huge|massive|${WEAK}|${VOMIT}|wheez*`],
];

const eye: Signs = [
  `${EYE} + popped|popping|bulg*|protrud*|socket|punctured|pierced|scratched|clawed|poked|injur*|cut|ulcer|prolaps*`,
  `${EYE} ~ came|come|sticking|hanging|is|fell out, ${UNABLE} open + ${EYE}`,
  `thorn|stick|glass|splinter|seed|foxtail|stuck|splashed|sprayed|bleach|chemical*|cleaner ~ in|into ~ ${EYE}`,
  [EYE, 'squint*|shut|closed', 'pain*|red|cloudy|weeping|pawing|crying|yelp*'],
  `${EYE} ~ sudden*|gone|went|turned ~ cloudy|blue|red, pupil* + different|uneven|unequal|bigger|huge, glaucoma`,
  'sudden*|overnight + blind*|cant_see, gone|went blind, lost ~ sight|vision',
];

const injury: Signs = [
  // Traffic and falls.
  `${VEHICLES} + hit|struck|clipped|knocked|crashed|backed_into|reversed_into|collided|went_under|got_him|got_her|caught_him|caught_her|ran_into_him|ran_into_her`,
  'hit|kicked|gored by, got|been|was just? hit|knocked_down, run|ran|reversed|backed|drove him|her? over, runover',
  `car|road|traffic accident|crash, fell|fallen|jumped|leapt|thrown out_of|from|off ~ ~ moving|window|truck`,
  'fell|fallen|fall|jumped|leapt|dropped ~ ~ balcony|roof|cliff|ledge|bridge|storey|story|height|ravine',
  'fell|fallen|fall|tumbled ~ window|stairs|steps|deck|wall|feet|ft|foot|metres|meters',
  [
    'fell|fall|dropped|stepped_on|stood_on|trod_on|sat_on|landed|jumped_off|slammed|cant_put',
    `screaming|crying|limp|${WEAK}, ${UNABLE} ~ right|stand|walk|move|moving`,
  ],
  'trampled|crushed|impaled|stabbed|gunshot, been|got|was shot, slammed ~ head|neck, head injury|trauma',
  // Other animals.
  'mauled|savaged, attacked|bitten|bit by ~ dog|dogs|coyote*|fox|raccoon|bat|badger|boar|another|animal|something',
  'got|been|was just? attacked, dog|dogs|coyote* just? attacked my|our|him|her, grabbed|picked ~ ~ shook|shaken',
  // Bones and wounds.
  `${LIMB} + broke|broken|snapped|dislocated|dangling|angle|wrong_way, fractur*, broken bone|back`,
  'bone ~ sticking|poking|showing|exposed, see the|his|her? bone|muscle, guts|intestines|insides ~ out, prolaps*',
  'gash*|puncture*|lacerat*, cut|wound* + glass|wire|deep|gaping|big|huge|bad|badly|open|bite, stitches|incision ~ open*|burst|split',
  'torn|tore|ripped|sliced|slashed + skin|pad|ear|side|chest|neck|belly, stick|branch|spike ~ into|through|in ~ chest|side|belly|neck',
  // Burns and shocks.
  'scald*, boiling water|oil, hot oil|fat, got|been|badly|is|are burned|burnt, burned|burnt his|her, chemical|bad|severe burn*',
  'electrocuted, electric shock, got a? shock|shocked|zapped, chewed|bit ~ live|electric*|power cord|cable|wire',
  ['chewed|bit ~ cord|cable|wire|charger', 'yelp*|burn*|spark*|plugged_in'],
  'burn|burns|blisters in|on|inside ~ mouth|tongue|paw*|pads|skin',
  'screaming|crying|howling|yelping|writhing out? in|with pain, agony, severe|extreme|terrible|so_much|lot_of pain',
];

const bleeding: Signs = [
  'bleed*|bled|blood|bloodied|haemorrhag*|hemorrhag*|gushing|spurting',
  `bloody ${POO}|${VOMIT}|${PEE}|nose|discharge|foam|mouth|paw*, is|was|are|all|looks|and bloody`,
  `${POO} + black|tar|tarry|red|jam, ${VOMIT} + red|coffee_grounds, ${PEE} is|was|looks|looked ~ red|brown`,
];

export const ACCIDENTS = { poison, swallowed, heat, bite, eye, injury, bleeding };
