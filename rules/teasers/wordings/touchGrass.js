export default {
    park: {
        nouns: ['a park', 'some green space', 'a patch of green', 'open space'],
        touch_grass: [
            '{x}, for doing nothing in',
            'Green space, no password needed',
            "A park. Rate other people's dogs.",
            '{x}. Go photosynthesise.',
            '{x} you never have to mow',
            'Open space for aimless wandering',
            '{x}. Loiter like a local.',
            'Literally a walk in the park',
            'A breather, with greenery',
            'Public greenery. You part-own it.',
        ],
        date_night: ['A park, a stroll, a hand to hold'],
    },
    garden: {
        nouns: ['a garden', 'a leafy nook', 'some greenery'],
        touch_grass: [
            'A garden you never have to weed',
            'Plants somebody else keeps alive',
            '{x}: nature with combed hair',
            '{x}. Stop and sniff something.',
            'Greenery with a manicure',
            '{x}, for some light loitering',
        ],
        date_night: [
            'A garden: the bouquet, still planted',
            'Court them among shrubs, Austen-style',
            'Greenery. See what blossoms.',
        ],
    },
    botanical_garden: {
        nouns: ['a botanical garden', 'a plant collection', 'labelled greenery'],
        any: ['{x}: leaves with name tags', 'Like a zoo, but for plants', 'A botanical garden. Mangle some Latin.'],
        date_night: ['Why bring flowers? Go to them.'],
    },
    community_garden: {
        nouns: ['a community garden', 'shared allotments', 'neighbour-grown greenery'],
        any: [
            'See what the neighbours are growing',
            'A garden run as a group project',
            'Allotments: many plots, no twist',
        ],
    },
    viewpoint: {
        nouns: ['a viewpoint', 'a lookout', 'a vista', 'some scenery'],
        touch_grass: [
            'A view your camera will undersell',
            'A lookout. Point at distant things.',
            'Scenery, in widescreen',
            '{x}. Gaze like a main character.',
            'A vista to make problems look small',
            'Survey your kingdom from a lookout',
        ],
        date_night: [
            'A view to ignore while looking at them',
            'A lookout, made for leaning in',
            'Let {x} do the wooing',
        ],
    },
    nature_reserve: {
        nouns: ['a nature reserve', 'protected wildland', 'wildlife habitat'],
        any: [
            'Wildlife lives here. You are a guest.',
            'Nature, left to its own devices',
            'Protected land. Whisper like a narrator.',
        ],
    },
    beach: {
        nouns: ['a beach', 'a stretch of shore', "the water's edge"],
        any: ['A beach. Shoes optional.', '{x}, where land gives up', 'A shoreline to stare from'],
        date_night: ['That long walk on a beach you promised'],
    },
    waterfall: {
        nouns: ['a waterfall', 'a cascade', 'a tumbling stream'],
        any: ['Do go chasing waterfalls', '{x}: a river being dramatic', 'A cascade: white noise, unplugged'],
    },
    hot_spring: {
        nouns: ['a hot spring', 'thermal water', 'naturally warm water'],
        any: ["A hot spring: the planet's kettle", 'Water, heated by geology', '{x}, with no gas bill'],
    },
    swimming_spot: {
        nouns: ['a swimming spot', 'an outdoor dip', 'a splash'],
        any: ['A swim. "Fine once you\'re in."', 'Take a dip, shriek a little', 'Bathing, open-air edition'],
    },
    lake: {
        nouns: ['a lake', 'still water', 'a waterside pause'],
        any: [
            'A lake. Reflect, as it does.',
            '{x}: a puddle with ambition',
            'Stare at water, feel better',
            '{x}: ripples, not notifications',
        ],
    },
    forest: {
        nouns: ['a forest', 'woodland', 'a lot of trees'],
        any: ['Trees. Loads of them.', 'Woodland: the original air freshener', 'A forest. Breadcrumbs optional.'],
    },
    hill: {
        nouns: ['a hill', 'a summit', 'higher ground'],
        any: ['A hill. Your calves will remember.', '{x}. Go up, feel smug.', '{x}. Look down on everyone.'],
    },
    trail: {
        nouns: ['a trail', 'a footpath', 'a walk'],
        any: [
            'A trail. Left, right, repeat.',
            'A footpath: no decisions for a while',
            '{x} to thrill your step counter',
        ],
    },
    picnic_spot: {
        nouns: ['a picnic spot', 'an outdoor snack stop', 'lunch in the open'],
        any: [
            'A picnic spot. Ants may attend.',
            'Bring snacks, eat them under sky',
            '{x}. Bring a sandwich along.',
            'Outdoor dining. You are the caterer.',
        ],
    },
    pier: {
        nouns: ['a pier', 'a jetty', 'a boardwalk'],
        any: ['A pier: a bridge that quit halfway', '{x}. Walk on water, with help.', 'A jetty. Stop at the end.'],
    },
    harbor: { any: ['Harbor views'] },
    lighthouse: {
        nouns: ['a lighthouse', 'a beacon', "a sailors' landmark"],
        any: ['A lighthouse. Consider a career change.', '{x}: a night light for ships', 'A beacon to brood beside'],
    },
    bridge: {
        nouns: ['a bridge', 'a landmark crossing', 'a notable span'],
        any: ['Cross that bridge. You have come to it.', 'A bridge. You will get over it.', '{x}. See both sides.'],
    },
    square: {
        nouns: ['a public square', 'a plaza', 'a civic open space'],
        any: ['A square. Be there.', 'A plaza, for competitive people-watching', "{x}, the town's living room"],
    },
    zoo: {
        nouns: ['a zoo', 'animal-watching', 'wild creatures'],
        any: [
            'A zoo. Let animals have a look at you.',
            '{x}. Visit distant relatives.',
            'Creatures who nap better than you',
        ],
    },
    city_farm: {
        nouns: ['a petting farm', 'barnyard animals', 'friendly livestock'],
        any: ['Farm animals, taking visitors', 'Make small talk with livestock', 'Barnyard therapy. Watch your step.'],
    },
};
