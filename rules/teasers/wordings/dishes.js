import feedMe from './feedMe.js';

export default {
    'cuisine:bagel': {
        nouns: ['bagels', 'chewy bread rings'],
        feed_me: ['Bagels: a plan with one hole in it', '{x}, for a well-rounded day'],
    },
    'cuisine:barbecue': {
        nouns: ['barbecue', 'BBQ', 'fire-cooked food'],
        feed_me: ['Barbecue. Do not wear white.', "Where there's smoke, there's {x}"],
        date_night: ['Barbecue. Love them at their messiest.'],
    },
    'cuisine:breakfast': {
        nouns: ['breakfast food', 'brunch fare', 'a morning menu'],
        feed_me: ['Second breakfast is a valid choice', 'Brunch food: lateness, rewarded'],
    },
    'cuisine:bubble_tea': feedMe.bubble_tea,
    'cuisine:burger': {
        nouns: ['burgers', 'a patty in a bun', 'stacked patties'],
        feed_me: [
            'A burger. Both hands, no dignity.',
            'Bun, patty, bun. A flawless system.',
            '{x}. Unhinge jaw, proceed.',
        ],
    },
    'cuisine:cake': {
        nouns: ['cake', 'something sweet', 'dessert'],
        feed_me: ["Cake. It's somebody's birthday.", 'Life is short. Dessert first.'],
    },
    'cuisine:chicken': {
        nouns: ['chicken', 'poultry'],
        feed_me: ['Cross the road for chicken', 'Poultry in motion, towards your mouth', 'Winner, winner, {x} dinner'],
    },
    'cuisine:coffee': feedMe.coffee_shop,
    'cuisine:crepe': {
        nouns: ['pancakes', 'crêpes'],
        feed_me: ['Pancakes: flat, yet uplifting', '{x}, flipped by a professional'],
    },
    'cuisine:curry': {
        nouns: ['curry', 'spiced, saucy things'],
        feed_me: ['Curry. Be honest about your heat level.', '{x}. Your shirt is at risk.'],
        date_night: ['Curry favour, with actual curry'],
    },
    'cuisine:dim_sum': {
        nouns: ['dim sum', 'little steamer baskets'],
        feed_me: ['Dim sum, and then some', 'Just one more steamer basket'],
        date_night: ['Dim sum: three pieces, two of you'],
    },
    'cuisine:diner': {
        nouns: ['diner food', 'short-order classics'],
        feed_me: ['A diner. Act like a movie detective.', 'Short-order cooking, long-term joy'],
    },
    'cuisine:donut': {
        nouns: ['doughnuts', 'sweet fried dough'],
        feed_me: ['{x}. Join the inner circle.', 'Fried dough. Sugar on your chin.'],
    },
    'cuisine:dumplings': {
        nouns: ['dumplings', 'little edible parcels'],
        feed_me: ['Dumplings: presents you can eat', 'Tiny dough parcels, addressed to you'],
        date_night: ['Love is giving up the last dumpling'],
    },
    'cuisine:falafel': {
        nouns: ['falafel', 'chickpea fritters'],
        feed_me: ['Falafel: what chickpeas dream of', '{x}: legumes gone crunchy'],
    },
    'cuisine:fish_and_chips': {
        nouns: ['fish and chips', 'a battered supper'],
        feed_me: ['Fish and chips. Watch for gulls.', '{x}. Pass the vinegar.'],
    },
    'cuisine:grill': {
        nouns: ['grilled food', 'flame-cooked fare'],
        feed_me: ['Food with grill marks to show off', '{x}, as cave dwellers intended'],
        date_night: ['A grill, in case sparks need help'],
    },
    'cuisine:hot_dog': {
        nouns: ['hot dogs', 'sausages'],
        feed_me: ['Hot dogs. Sandwich? Discuss.', 'A sausage you can relish'],
    },
    'cuisine:hotpot': {
        nouns: ['hotpot', 'bubbling broth'],
        feed_me: ['Hotpot: you are the chef now', 'Dunk things in broth, feel powerful'],
        date_night: ['Hotpot. Things will get steamy.'],
    },
    'cuisine:ice_cream': feedMe.ice_cream,
    'cuisine:juice': feedMe.juice_bar,
    'cuisine:kebab': {
        nouns: ['kebabs', 'something off a skewer'],
        feed_me: ['A kebab. Lean forward to eat.', '{x}. Napkins advised.'],
    },
    'cuisine:noodles': {
        nouns: ['noodles', 'long, slurpable carbs'],
        feed_me: ['Oodles of noodles', 'Tangled carbs. Slurp with pride.'],
    },
    'cuisine:pie': {
        nouns: ['pie', 'filled pastry'],
        feed_me: ['Pie. Easy as that.', 'Pastry with a filling to confess'],
    },
    'cuisine:pizza': {
        nouns: ['pizza', 'a slice or five', 'dough with toppings'],
        feed_me: ['Pizza. Has it ever let you down?', '{x}: geometry you can eat', 'Crust, sauce, cheese, world peace'],
        date_night: ['Pizza. Settle the pineapple question.', 'True love leaves you the last slice'],
    },
    'cuisine:poke': {
        nouns: ['poke', 'Hawaiian-style bowls'],
        feed_me: ['Poke: lunch, neatly diced', 'A Hawaiian bowl with its life together'],
    },
    'cuisine:ramen': {
        nouns: ['slurp-worthy ramen', 'noodles in broth', 'a steamy Japanese bowl'],
        feed_me: ['Ramen. Your glasses will fog.', 'Noodles having a hot bath', 'Broth first, conversation later'],
    },
    'cuisine:rice_bowl': {
        nouns: ['rice bowls', 'donburi'],
        feed_me: ['Rice below, good news on top', 'One bowl, whole meal, no fuss'],
    },
    'cuisine:salad': {
        nouns: ['salad', 'a heap of greens'],
        feed_me: ['Salad. Tell everyone about it.', 'Leaves, but well dressed'],
    },
    'cuisine:sandwich': {
        nouns: ['sandwiches', 'things between bread'],
        feed_me: [
            'A sandwich someone else made',
            'Bread, filling, bread. Genius.',
            'Sandwiches: no cutlery, no problem',
        ],
    },
    'cuisine:seafood': {
        nouns: ['seafood', 'a taste of the ocean', 'a fishy menu'],
        feed_me: ['Something fishy, in a good way', 'Seafood, no boat required'],
        date_night: ['Seafood with a real catch (them)'],
    },
    'cuisine:soup': {
        nouns: ['soup', 'a meal by the ladle'],
        feed_me: ['Soup: a hug, with a spoon', '{x}. Chewing optional.'],
    },
    'cuisine:steak': {
        nouns: ['steak', 'serious beef', 'a slab of meat'],
        feed_me: ['Steak. A rare opportunity.', '{x}. Loosen your belt.'],
        date_night: ['A date with high steaks', 'The only beef between you two'],
    },
    'cuisine:sushi': {
        nouns: ['sushi', 'nigiri and friends', 'Japanese rice rolls'],
        feed_me: ['Sushi. That is how you roll.', '{x}. Chopstick exam today.'],
        date_night: ['Sushi with your soy mate', '{x}. Blame wasabi for blushing.'],
    },
    'cuisine:tacos': {
        nouns: ['tacos', 'loaded tortillas'],
        feed_me: ['Tacos. Tilt head, not food.', 'Tortillas make any day Tuesday'],
    },
    'cuisine:tapas': {
        nouns: ['tapas', 'small plates'],
        feed_me: ['Tapas, for those who cannot choose', 'Small plates, big ambitions'],
        date_night: ['Tapas. Find out if they share.', 'Small plates, colliding forks'],
    },
    'cuisine:tea': feedMe.tea_house,
};
