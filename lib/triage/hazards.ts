import { anyOf } from './phrases';

const FOODS = `
  chocolate* choc chocs choccy choco cocoa cacao brownie* fudge truffles nutella oreos m_and_ms easter_egg*
  selection_box dairy_milk hershey* snickers toblerone maltesers kitkat* lindt reeses
  advent_calendar halloween_candy grape grapes raisin raisins sultana* currants mince_pie* hot_cross_bun*
  fruit_cake fruit_loaf malt_loaf panettone stollen fruitcake christmas_pud* christmas_cake trail_mix onion* garlic leek* chives shallot*
  xylitol birch_sugar sugar_free sugarfree sugarless sweetener* gum macadamia* nutmeg dough playdough yeast
  coffee espresso caffeine energy_drink* tea_bags teabags alcohol beer wine vodka whisky whiskey gin rum liquor
  tequila baileys mouldy moldy compost rock_salt of_salt sea_water seawater salt_water saltwater`;

const PLANTS = `
  mushroom* toadstool* fungus fungi lily lilies daffodil* tulip* hyacinth* crocus* bulb bulbs azalea*
  rhododendron* oleander sago cycad yew foxglove* laburnum hemlock nightshade mistletoe holly_berries ivy
  hydrangea* amaryllis cyclamen wisteria dieffenbachia philodendron pothos monstera aloe castor_bean*
  conker* acorns algae green_scum toad toads`;

export const DRUGS = anyOf(`
  ibuprofen advil nurofen motrin paracetamol acetaminophen tylenol panadol calpol aspirin naproxen aleve
  diclofenac voltaren voltarol codeine oxycodone fentanyl opioid* adderall ritalin xanax valium ambien
  antidepressant* sertraline zoloft lexapro warfarin metformin beta_blocker* sudafed decongestant* inhaler
  minoxidil psoriasis_cream hormone_cream ointment vitamin_d cannabis marijuana weed thc edible edibles hash cocaine mdma ecstasy meth
  nicotine cigarette* cigar* tobacco vape*`);

const CHEMICALS = `
  toxic toxin* poisonous antifreeze anti_freeze coolant screenwash de_icer deicer ice_melt brake_fluid petrol
  gasoline diesel kerosene motor_oil bleach detergent laundry_pod* tide_pod* washing_pod* laundry_capsule*
  dishwasher_pod* dishwasher_tab* cleaner cleaning_product* cleaning_fluid disinfectant descaler chemical*
  sanitiser sanitizer paint varnish white_spirit turpentine glue superglue bait baits rodenticide ratsak
  rat_killer mouse_killer ant_killer slug_killer weedkiller roundup herbicide pesticide insecticide ant_trap* ant_powder
  slug_pellet* snail_pellet* rat_pellet* mouse_pellet* blue_pellets green_pellets fertiliser fertilizer mothball*
  moth_ball* essential_oil* tea_tree firelighter* lighter_fluid hand_warmer*`;

export const TOXINS = `${anyOf(`${FOODS} ${PLANTS} ${CHEMICALS}`)}|${DRUGS}`;

/** An owner who brings one of these up, other than to ask about it, is reporting it. */
export const NOTORIOUS = anyOf(`
  chocolate grapes raisins sultanas xylitol macadamia* antifreeze anti_freeze coolant bleach rat_bait mouse_bait
  snail_bait slug_bait slug_pellet* weedkiller weed_killer rodenticide pesticide sago oleander toadstool*
  ibuprofen advil nurofen paracetamol acetaminophen tylenol naproxen aleve adderall xanax antidepressant*
  cannabis marijuana edibles cocaine button_batter*`);

/** Harmless as prescribed, so the rules ask whose they were or how many. */
export const MEDICINES = anyOf(`
  pill pills tablet tablets capsules meds medication* medicine* prescription* painkiller* vitamins supplements
  drugs gummies insulin birth_control blister_pack antihistamine* antibiotics melatonin benadryl rimadyl carprofen
  metacam gabapentin trazodone joint_chews`);

/** Dangerous even when only chewed. */
export const BATTERIES = 'battery|batteries|magnet|magnets|razor*|hearing_aid';

export const OBJECTS = `${BATTERIES}|${anyOf(`
  sock socks underwear knickers pants tights glove* towel cloth fabric rag scrunchie hair_tie* hair_band*
  rubber_band* string thread yarn ribbon floss tinsel shoelace* rope fishing_line hook* fishhook* needle* pin pins
  nail nails screw screws staples tack tacks toothpick* skewer* kebab_stick* cocktail_stick* glass blade
  coin coins penny pennies ring earring* earbud* airpod* stone stones rock rocks pebble* gravel marble* lego*
  ball squeaker toy stuffing plastic foil cling_film balloon* sponge cork bottle_cap tampon* nappy diaper*
  condom* pacifier cob cobs corncob* corn_on_the_cob pit pits cooked_bone* chicken_bone* turkey_bone* rib_bone* chop_bone*
  pork_bone* lamb_bone* fish_bone* wing_bone* chicken_wing* carcass`)}`;

export const VEHICLES = anyOf(`
  car van truck lorry bus taxi suv jeep vehicle driver bike bicycle cyclist motorbike motorcycle scooter tractor quad`);

export const VENOMOUS = anyOf(`
  snake adder viper rattlesnake rattler copperhead cottonmouth moccasin cobra scorpion spider widow recluse jellyfish`);

/** It has happened, or is happening. "Eats" and "eat" alone tell of a habit or ask a question. */
export const ATE = anyOf(`
  ate eaten eated aet swallowed ingested consumed gulped gobbled scoffed scarfed wolfed devoured snaffled
  downed demolished hoovered polished_off is_eating was_eating been_eating him_eating her_eating he_eating
  after_eating after_swallowing just_eat has_eat dog_eat puppy_eat he_eat dog_swallow he_swallow`);

export const TASTED = `${ATE}|${anyOf(`
  drank drunk lapped licked chewed nibbled munched crunched bit_into bitten_into stole stolen raided nicked pinched mouthed
  munching nibbling finished_off been_through went_through walked_through
  got_into got_in_to got_in gotten_into been_into broke_into tore_into got_hold got_ahold got_a_hold got_at had_a_go_at
  been_at helped_himself helped_herself exposed_to ripped_open tore_open swam_in swimming_in snatched
  is_licking was_licking been_licking him_licking her_licking after_licking is_chewing was_chewing been_chewing
  him_chewing her_chewing puppy_chewing dog_chewing after_chewing was_drinking been_drinking him_drinking
  her_drinking after_drinking in_his_mouth in_her_mouth`)}`;
