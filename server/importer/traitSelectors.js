import { CUISINES } from '../../rules/kinds.js';

// trait: selectors, written as in kindSelectors.js. A place gets every trait that it matches.
export const TRAIT_SELECTORS = {
    outdoor_seating: ['outdoor_seating', 'beer_garden'],
    rooftop: ['location=roof|rooftop', 'outdoor_seating=roof|rooftop', '@says=rooftop'],
    vegan: ['diet:vegan=only', 'cuisine=vegan'],
    vegetarian: ['diet:vegetarian=only diet:vegan!=only', 'cuisine=vegetarian'],
    vegan_options: ['diet:vegan=yes'],
    vegetarian_options: ['diet:vegetarian=yes !diet:vegan'],
    halal: ['diet:halal=yes|only'],
    kosher: ['diet:kosher=yes|only'],
    takeaway: ['takeaway=yes|only'],
    live_music: ['live_music'],
    real_ale: ['real_ale'],
    craft_beer: ['craft_beer', 'craft_keg', 'drink:craft_beer', 'microbrewery'],
    lgbtq: ['lgbtq=primary|only', 'gay=yes'],
    historic: ['heritage', 'listed_status', 'historic=building|yes'],
    'subject:art': ['museum=art', 'tourism=museum !museum @says=art'],
    'subject:history': ['museum=history|local', 'tourism=museum !museum @says=history @says!=nature'],
    'subject:archaeology': ['museum=archaeological|archaeology'],
    'subject:science': ['museum=science|technology'],
    'subject:nature': ['museum=nature|natural_history', 'tourism=museum !museum @says=nature'],
    'subject:transport': ['museum=transport|railway|aviation', 'tourism=museum !museum @says=transport'],
    'subject:maritime': ['museum=maritime'],
    'subject:military': ['museum=military'],
    'subject:music': ['museum=music'],
    'subject:film': ['museum=film|cinema'],
    'subject:photography': ['museum=photography'],
    'subject:design': ['museum=design|architecture|fashion'],
    'subject:money': ['museum=money|numismatic'],
    'subject:person': ['museum=person'],
};

// The other spellings, and the dishes, that count as a cuisine.
const OTHER_SPELLINGS = {
    american: ['new_american', 'californian', 'southern'],
    asian: ['oriental', 'pan_asian'],
    barbecue: ['bbq', 'yakiniku'],
    british: ['english'],
    caribbean: ['jamaican', 'cuban'],
    chinese: ['cantonese', 'sichuan', 'szechuan', 'hunan', 'shanghai'],
    dumplings: ['dumpling', 'gyoza', 'pelmeni'],
    ethiopian: ['eritrean'],
    german: ['bavarian'],
    hotpot: ['hot_pot'],
    italian: ['pasta', 'roman'],
    japanese: ['tempura', 'tenpura', 'yakitori'],
    latin_american: ['colombian', 'venezuelan', 'salvadoran'],
    local: ['regional'],
    mexican: ['tex_mex', 'burrito'],
    middle_eastern: ['arab', 'israeli', 'syrian'],
    nordic: ['norwegian', 'swedish', 'danish', 'scandinavian'],
    persian: ['iranian'],
    pizza: ['italian_pizza', 'pizzeria'],
    seafood: ['fish', 'oysters'],
    spanish: ['catalan', 'basque'],
    steak: ['steak_house', 'steakhouse'],
    vietnamese: ['pho'],
    bagel: ['bagels'],
    breakfast: ['brunch'],
    bubble_tea: ['boba'],
    burger: ['burgers'],
    cake: ['pastry', 'dessert', 'cupcake'],
    chicken: ['wings', 'fried_chicken'],
    coffee: ['coffee_shop'],
    crepe: ['crepes', 'pancake', 'savory_pancakes'],
    donut: ['doughnut', 'donuts'],
    hot_dog: ['sausage'],
    ice_cream: ['gelato', 'frozen_yogurt'],
    juice: ['smoothie'],
    kebab: ['shawarma', 'doner'],
    noodles: ['noodle', 'soba', 'udon'],
    rice_bowl: ['beef_bowl'],
    sandwich: ['sandwiches', 'deli'],
    tacos: ['taco'],
};

/** From each value of the cuisine tag to its entry in the catalogue. */
export const CUISINE_BY_SPELLING = new Map(
    Object.values(CUISINES).flatMap((cuisine) =>
        [cuisine.id, ...(OTHER_SPELLINGS[cuisine.id] ?? [])].map((spelling) => [spelling, cuisine]),
    ),
);

/** The spellings that settle a cuisine when they stand in a name. "French" and "Local" do not. */
export const TELLING_IN_A_NAME = `bagel bagels bbq burger burgers burrito chinese curry donut donuts dumpling ethiopian falafel
    gelato indian kebab korean lebanese noodle noodles pho pizza pizzeria ramen seafood steakhouse sushi taco tacos tapas
    thai vietnamese`;
