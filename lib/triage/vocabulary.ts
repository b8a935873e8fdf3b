// The everyday ways to say one thing, as choices in the notation of phrases.ts.
import { anyOf } from './phrases';

export const UNABLE = 'cant|wont|not|barely|hardly';
export const STRUGGLING = 'struggl*|trouble|difficult*|hard_time|fighting';
export const NOTHING = 'nothing|nothings|not_anything|without_anything|only_foam|just_foam|cant';
export const MANY = anyOf(`
  3 4 5 6 7 8 9 10 11 12 15 20 three four five six seven eight nine ten dozen several multiple many`);

export const BELLY = 'belly*|stomach*|tummy*|abdomen*|tum|gut|sides';
export const FACE = 'face|muzzle|snout|nose|eyes|eyelids|throat|tongue|lip|lips|neck|head';
export const EYE = 'eye|eyes|eyeball*';
export const LIMB = 'leg|legs|paw|foot|hip|shoulder|jaw|tail|spine|neck|rib|ribs';
export const PEE = 'pee|peed|peeing|wee|weed|weeing|urinat*|urine|piss*|pass_water|passed_water';
export const POO = 'poo|poos|poop*|stool*|diarrhoea|faeces|feces';

export const VOMIT = anyOf(`
  vomit* puk* barf* spew* threw_up throw*_up bring*_up brought_up been_sick being_sick was_sick`);
export const UPSET = `${VOMIT}|diarrhoea|the_runs`;
export const SWOLLEN = anyOf(`
  swollen swell* puffy puffed puffing_up balloon* blown_up blowing_up blew_up doubled twice_the_size inflated`);
export const WEAK = anyOf(`
  weak weakness lethargic listless floppy wobbly wobbling stagger* stumbl* dazed disoriented disorientated
  drowsy groggy swaying uncoordinated out_of_it`);
export const SHAKING = 'shaking|shaky|trembl*|shiver*|twitching|jerking|spasm*';
