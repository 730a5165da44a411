export default {
    'subject:art': {
        nouns: ['an art museum', 'rooms of art', 'a gallery wander', 'creative works'],
        any: [
            'An art museum. Tilt head, say "hmm".',
            'Pick which artwork you would steal',
            '{x}. You be the critic.',
            '{x}. Have a feeling or two.',
        ],
    },
    'subject:history': {
        nouns: ['a history museum', 'historical exhibits', 'a heritage collection'],
        any: ['History, without the homework', 'Time travel, by display case', 'A museum of how we got here'],
    },
    'subject:archaeology': {
        nouns: ['an archaeology museum', 'ancient finds', 'dug-up relics'],
        any: ['{x}: very old lost property', 'Archaeology, with no digging for you'],
    },
    'subject:science': {
        nouns: ['a science museum', 'clever inventions', 'how-it-works exhibits'],
        any: ['Science, minus the lab report', 'Exhibits on how stuff works'],
    },
    'subject:nature': {
        nouns: ['a natural history museum', 'nature exhibits', 'halls of specimens'],
        any: ['{x}, holding still for once', 'Specimens from one odd planet'],
    },
    'subject:transport': {
        nouns: ['a transport museum', 'retired vehicles', 'old ways to travel'],
        any: ['A retirement home for vehicles', 'A museum of getting from A to B'],
    },
    'subject:maritime': {
        nouns: ['a maritime museum', 'seafaring history', 'nautical exhibits'],
        any: ['Seafaring, without seasickness', 'A museum where "ahoy" is on topic'],
    },
    'subject:military': {
        isSolemn: true,
        nouns: ['a military museum', 'a wartime collection', 'an armed forces exhibition'],
        any: ['Stories of those who served'],
    },
    'subject:music': {
        nouns: ['a music museum', 'hummable exhibits', 'tuneful history'],
        any: ['A museum for your ears', '{x}: walk-in liner notes'],
    },
    'subject:film': {
        nouns: ['a film museum', 'movie history', 'cinema exhibits'],
        any: ['Movie history: the bonus features', 'A museum with screen credits'],
    },
    'subject:photography': {
        nouns: ['a photography museum', 'camera work', 'framed moments'],
        any: ['Photos too big to scroll past', 'Camera work, a thousand words each'],
    },
    'subject:design': {
        nouns: ['a design museum', 'well-made things', 'stylish exhibits'],
        any: ['Design. Go home, hate your chairs.', 'Exhibits on why things look that way'],
    },
    'subject:money': {
        nouns: ['a money museum', 'coins and notes', 'old currency'],
        any: ['A money museum. No free samples.', 'Cash you may only look at'],
    },
    'subject:person': {
        nouns: ['a one-person museum', 'a life story', 'a walk-in biography'],
        any: ['A whole museum about one person', 'One life, told in exhibits'],
    },
};
