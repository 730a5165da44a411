const TABLE_SERVICE_LINES = [
    'Sit down. Food comes to you.',
    'A menu, a table, a big decision',
    'Let a professional do the cooking',
    'A restaurant. Order envy likely.',
    'Say "two more minutes" to a waiter',
    'An actual meal on an actual plate',
    'Their kitchen, their dirty dishes',
    'Point at a menu, receive a meal',
    'Pull up a chair, unfold a napkin',
    'Dine out. Your oven needs a rest.',
    'Table service beats sofa crumbs',
    'Go and make a chef feel needed',
];

export default {
    restaurant: {
        knownBy: 'cuisine',
        nouns: ['a sit-down meal', 'a restaurant', 'table service', 'dining out'],
        feed_me: TABLE_SERVICE_LINES,
        date_night: [
            'A table, two menus, no agenda',
            "Steal food off each other's plates",
            'Dine out, play footsie',
            'See how they treat a waiter',
            'A meal, then a duel over the bill',
            'A restaurant. Check your teeth after.',
            'Order two dishes, swap halfway',
            'Gaze fondly while a chef does the work',
            '"Not hungry," they say. Order extra.',
            'Napkins on laps, hearts on sleeves',
            'Romance, with cutlery',
            'Three courses of getting to know you',
        ],
    },
    casual_restaurant: {
        knownBy: 'cuisine',
        nouns: ['a casual meal', 'an informal restaurant', 'table service'],
        feed_me: [...TABLE_SERVICE_LINES, 'A sit-down meal, no tie required'],
    },
    fast_food: {
        knownBy: 'cuisine',
        nouns: ['fast food', 'a quick bite', 'counter service'],
        serves: ['{x}, minus the ceremony', '{x} for the impatient', '{x}, straight off the counter'],
        feed_me: [
            'Fast food. Patience not required.',
            'Order at a counter, eat like a wolf',
            'A quick bite, zero ceremony',
            'From hungry to fed in minutes',
            'Grab, chomp, carry on',
            'A pit stop for your stomach',
        ],
    },
    cafe: {
        nouns: ['a café', 'a sip and a snack', 'a cuppa break'],
        serves: ['A café that does {x}', '{x}, café-style', 'Hot drinks, plus {x}'],
        feed_me: [
            'A café. Loitering is the point.',
            'A hot drink and something to nibble',
            'Start your novel at a café table',
            'Café stop. You deserve a sit-down.',
            'Hold a warm cup, stare into space',
            'Little-treat time, at a café',
            'A café. Make one cup last an hour.',
        ],
        date_night: ['Two cups, one long conversation'],
    },
    coffee_shop: {
        nouns: ['coffee', 'a caffeine stop', 'a cup of joe'],
        feed_me: [
            'Coffee first, personality second',
            '{x}. Spill the beans.',
            'Let a barista fix everything',
            'Caffeine: a nap in a cup',
            'Your battery is low. Insert coffee.',
            'A cup of joe. Sleep is overrated.',
        ],
        date_night: ['"Just coffee." Sure it is.'],
    },
    tea_house: {
        nouns: ['a pot of tea', 'hot leaf juice', 'a cuppa'],
        any: ['Tea: sip some, spill some', 'Leaves, hot water, inner peace', '{x}. Let your problems steep.'],
    },
    bubble_tea: {
        nouns: ['bubble tea', 'boba', 'pearl milk tea'],
        any: ['{x}: a drink you can chew', 'Boba. Chase that last pearl.', 'Bubble tea, comically wide straw'],
    },
    juice_bar: {
        nouns: ['a juice stop', 'drinkable fruit', 'liquid vitamins'],
        any: ['Fruit, with no chewing required', 'Juice. Feel briefly virtuous.', 'Vitamins through a straw'],
    },
    ice_cream: {
        nouns: ['ice cream', 'a frozen treat', 'a scoop or three'],
        any: ['Brain freeze, by the scoop', 'Ice cream is a meal if you believe', 'A frozen treat with a deadline'],
    },
    bakery: {
        nouns: ['a bakery', 'baked goods', 'a bread shop'],
        feed_me: [
            'A bakery. Inhale deeply.',
            '{x}: flour, living its dream',
            'Baked goods. Wear the crumbs proudly.',
            'Bread that rose to the occasion',
        ],
    },
    dessert_shop: {
        nouns: ['dessert', 'pastries', 'something sweet'],
        any: ['Skip straight to dessert', 'Your sweet tooth made this booking', 'Pastries. Point at two.'],
    },
    deli: {
        nouns: ['a deli', 'a food counter', 'picnic supplies'],
        serves: ['A deli that does {x}', '{x} from a counter'],
        any: ['A deli. Point at everything.', '{x}. Sample with your eyes.', 'Raid a counter, call it lunch'],
    },
    food_hall: {
        nouns: ['a food hall', 'a row of kitchens', 'rival counters'],
        any: [
            'A food court: nobody has to agree',
            'Many food stalls, just one stomach',
            'Do a lap, then pick a counter',
        ],
    },
    food_truck: {
        nouns: ['street food', 'a kerbside bite', 'a mobile kitchen'],
        serves: ['{x}, served at the kerb', '{x} from a street vendor'],
        any: ['Street food. Chairs are overrated.', 'A kitchen that could drive off', 'Order at a hatch, eat on foot'],
    },
    market: {
        nouns: ['a market', 'stall-hopping', 'rows of traders'],
        any: ['Graze your way round a market', 'Market stalls, no shopping list', 'A market: foraging, made easy'],
    },
};
