import { CUISINES } from '../../../rules/kinds.js';
import { matcherFor, valuesOf } from './selectors.js';
import { spacedWords } from '../../wordList.js';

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
    filipino: ['philippine'],
    german: ['bavarian'],
    grill: ['bar_and_grill', 'grilled'],
    hotpot: ['hot_pot'],
    italian: ['pasta', 'roman'],
    japanese: ['tempura', 'tenpura', 'yakitori', 'tonkatsu', 'okonomiyaki', 'takoyaki', 'teppanyaki', 'fugu'],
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
    kebab: ['shawarma', 'doner', 'gyros'],
    noodles: ['noodle', 'soba', 'udon'],
    rice_bowl: ['beef_bowl'],
    sandwich: ['sandwiches', 'deli'],
    tacos: ['taco'],
};

// The words that settle a cuisine when they stand in a name. "French" and "Local" do not.
const TELLING_IN_A_NAME = new Set(
    `bagel bagels bbq burger burgers burrito chinese curry doner donut donuts dumpling ethiopian falafel gelato indian kebab
    korean lebanese noodle noodles pho pizza pizzeria ramen seafood shawarma steakhouse sushi taco tacos tapas thai
    vietnamese`.split(/\s+/),
);

const CUISINE_BY_SPELLING = new Map(
    Object.values(CUISINES).flatMap((cuisine) =>
        [cuisine.id, ...(OTHER_SPELLINGS[cuisine.id] ?? [])].map((spelling) => [spelling, cuisine]),
    ),
);

const servesFood = matcherFor(['amenity=restaurant|fast_food|cafe']);
const tellingWords = (name) =>
    spacedWords(name)
        .split(' ')
        .filter((word) => TELLING_IN_A_NAME.has(word));

/** Entries of the catalogue: from the cuisine tag, or else from a dish in the name of a place that serves food. */
export function cuisinesOf(tags) {
    const spellings = tags.cuisine
        ? valuesOf(tags.cuisine)
        : tags.name && servesFood(tags)
          ? tellingWords(tags.name)
          : [];
    return [...new Set(spellings.map((spelling) => CUISINE_BY_SPELLING.get(spelling)).filter(Boolean))];
}
