// trait: selectors, written as in kindTable.js. A place gets every trait that it matches.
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

// Each word is a cuisine. After an = come other spellings and dishes that count as it.
const SIT_DOWN_CUISINES = `
    african american=new_american|californian|southern argentinian asian=oriental|pan_asian barbecue=bbq|yakiniku belgian
    brazilian british=english caribbean=jamaican|cuban chinese=cantonese|sichuan|szechuan|hunan|shanghai curry dim_sum
    dumplings=dumpling|gyoza|pelmeni ethiopian=eritrean filipino french georgian german=bavarian greek grill hawaiian
    hotpot=hot_pot indian indonesian irish italian=pasta|roman japanese=tempura|tenpura|yakitori korean
    latin_american=colombian|venezuelan|salvadoran lebanese local=regional malaysian mediterranean mexican=tex_mex|burrito
    middle_eastern=arab|israeli|syrian moroccan nepalese nordic=norwegian|swedish|danish|scandinavian pakistani
    persian=iranian peruvian pizza=italian_pizza|pizzeria polish portuguese russian seafood=fish|oysters
    spanish=catalan|basque steak=steak_house|steakhouse sushi tapas thai turkish uzbek vietnamese=pho`;

const CASUAL_CUISINES = `
    bagel=bagels breakfast=brunch bubble_tea=boba burger=burgers cake=pastry|dessert|cupcake chicken=wings|fried_chicken
    coffee=coffee_shop crepe=crepes|pancake|savory_pancakes diner donut=doughnut|donuts falafel fish_and_chips
    hot_dog=sausage ice_cream=gelato|frozen_yogurt juice=smoothie kebab=shawarma|doner noodles=noodle|soba|udon pie poke
    ramen rice_bowl=beef_bowl salad sandwich=sandwiches|deli soup tacos=taco tea`;

/** The spellings that settle a cuisine when they stand in a name. "French" and "Local" do not. */
export const TELLING_IN_A_NAME = `bagel bagels bbq burger burgers burrito chinese curry donut donuts dumpling ethiopian falafel
    gelato indian kebab korean lebanese noodle noodles pho pizza pizzeria ramen seafood steakhouse sushi taco tacos tapas
    thai vietnamese`;

function readCuisines(list, isCasual) {
    return list.match(/\S+/g).flatMap((entry) => {
        const spellings = entry.split(/[=|]/);
        return spellings.map((spelling) => [spelling, { id: spellings[0], isCasual }]);
    });
}

/** From each spelling of a cuisine to its `{ id, isCasual }`. Casual food is no Date Night. */
export const CUISINES = new Map([...readCuisines(SIT_DOWN_CUISINES, false), ...readCuisines(CASUAL_CUISINES, true)]);

/** Every value that can follow the kind in a place's `types`. */
export const TRAITS = [
    ...new Set([...CUISINES.values()].map(({ id }) => `cuisine:${id}`)),
    ...Object.keys(TRAIT_SELECTORS),
];
