export default {
    museum: {
        knownBy: 'subject',
        nouns: ['a museum', 'exhibits', 'a curated collection', 'display cases'],
        any: [
            'A museum. Read at least one label.',
            'Exhibits now, opinions later',
            'Things a curator could not throw away',
            'Walk slowly past exhibits, grow wiser',
            'A museum. Leave with one good fact.',
            'Like an encyclopedia, but with rooms',
            'Knowledge, kept in display cases',
            'A collection with stories to tell',
        ],
        date_night: ['Whisper together among exhibits'],
    },
    gallery: {
        nouns: ['an art gallery', 'an art show', 'an exhibition', 'creative works'],
        any: [
            'A gallery. Squint meaningfully.',
            'Art. "I could do that." You didn\'t.',
            'Play critic at an exhibition',
            'Window-shop for your future mansion: art',
            'Stare at art until it makes sense',
            'An exhibition. Chin-stroking allowed.',
            'See what artists have been up to',
            'Works on show, meanings negotiable',
        ],
        date_night: ['Look at art, sneak looks at them'],
    },
    arts_centre: {
        nouns: ['an arts centre', 'a culture hub', 'a creative venue'],
        any: [
            'An arts centre. See what is on.',
            'Culture, lucky-dip style',
            'Where creative types congregate',
            'Top up your culture levels',
        ],
    },
    library: {
        nouns: ['a library', 'a reading room', 'shelves of books'],
        any: [
            'A library. Shhh, but in a fun way.',
            'The internet, printed and shelved',
            'Sit among books, absorb by osmosis',
            'Reading, with no pressure to buy',
            'Get lost between shelves, quietly',
        ],
    },
    bookshop: {
        nouns: ['a bookshop', 'shelves to browse', 'new reading matter'],
        any: [
            'Judge books by their covers',
            'A bookshop. "Just looking." Sure.',
            'Shop for your unread pile',
            'Go in for one paperback, leave with four',
            'Browse spines, sniff pages',
            'Stories for sale, batteries not needed',
        ],
    },
    planetarium: {
        nouns: ['a planetarium', 'indoor stargazing', 'a cosmic dome'],
        any: ['The universe, from a chair', 'Stars, guaranteed cloud-free', 'A planetarium. Feel tiny, nicely.'],
        date_night: ['Promise them the stars, and deliver'],
    },
    observatory: {
        nouns: ['an observatory', 'telescopes', 'astronomy'],
        any: [
            'Where people spy on space',
            'An observatory. Things are looking up.',
            'Telescopes: nosiness, as science',
        ],
    },
    aquarium: {
        nouns: ['an aquarium', 'fish-watching', 'underwater life'],
        any: ['Lose a staring contest to a fish', 'Go underwater, stay dry', 'An aquarium. School is in.'],
        date_night: ['Plenty of fish, and you chose them'],
    },
    historic_ship: {
        nouns: ['a historic ship', 'an old vessel', 'a veteran boat'],
        any: ['A ship with stories. Say "ahoy".', 'History, with a hull', 'An old vessel, resting on its laurels'],
    },
    palace: {
        nouns: ['a palace', 'a grand residence', 'a stately home'],
        any: [
            'A palace. Pretend you are house-hunting.',
            'See how the other 0.01% lived',
            'A grand home. Imagine dusting it.',
        ],
    },
    castle: {
        nouns: ['a castle', 'a stronghold', 'old fortifications'],
        any: ['Storm a castle, politely', 'A stronghold: home security, old style', 'Walls built to say "go away"'],
    },
    historic_house: {
        nouns: ['a historic house', 'a period home', 'an old residence'],
        any: [
            'Snoop round a historic home, legally',
            'A house with more past than you',
            'Interiors from before flat-pack',
        ],
    },
    ruins: {
        nouns: ['ruins', 'old remains', 'what history left'],
        any: [
            'Ruins. Some imagination required.',
            'Old remains: the ultimate fixer-upper',
            'History, with pieces missing',
            'Play archaeologist, minus the trowel',
        ],
    },
    tower: {
        nouns: ['a tower', 'something tall', 'vertical architecture'],
        any: ['A tower. Neck stretch included.', 'Somebody kept building upwards', 'Tall, and proud of it'],
    },
    landmark: {
        nouns: ['a landmark', 'a well-known building', 'notable architecture'],
        any: [
            'A building with its own fan club',
            'A landmark. Be a tourist about it.',
            'Architecture to point at',
            'Admire a façade, use the word "façade"',
            'Walls with a reputation',
        ],
    },
};
