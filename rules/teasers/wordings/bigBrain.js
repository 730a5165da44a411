export default {
    museum: {
        knownBy: 'subject',
        nouns: ['a museum', 'exhibits', 'a curated collection', 'display cases'],
        any: [
            '{x}. Read at least one label.',
            'Exhibits now, opinions later',
            'Things a curator could not throw away',
            'Walk slowly past exhibits, grow wiser',
            '{x}. Leave with one good fact.',
            '{x}: a walk-in encyclopedia',
            'Knowledge, kept in display cases',
            'Exhibits with stories to tell',
        ],
        date_night: ['Whisper together among exhibits'],
    },
    gallery: {
        nouns: ['an art gallery', 'an art show', 'an exhibition', 'creative works'],
        any: [
            '{x}. Squint meaningfully.',
            'Art. "I could do that." You didn\'t.',
            'Play critic at an exhibition',
            'Choose art for your future mansion',
            'Stare at art until it makes sense',
            'An exhibition. Chin-stroking allowed.',
            'See what artists have been up to',
            '{x}, meanings negotiable',
        ],
        date_night: ['Look at art, sneak looks at them'],
    },
    arts_centre: {
        nouns: ['an arts centre', 'a culture hub', 'a creative venue'],
        any: [
            'An arts centre. See what is on.',
            '{x}. Expect a lucky dip.',
            'Where arty types put things on',
            '{x}. Scarf optional.',
        ],
    },
    library: {
        nouns: ['a library', 'a reading room', 'shelves of books'],
        any: [
            'A library. Shhh, but in a fun way.',
            '{x}: the internet, in print',
            'Sit among books, absorb by osmosis',
            'Reading, with no pressure to buy',
            'Get lost between shelves, quietly',
        ],
    },
    bookshop: {
        nouns: ['a bookshop', 'shelves of new reads', 'a paperback hunt'],
        any: [
            'Judge books by their covers',
            'A bookshop. "Just looking." Sure.',
            '{x}. Feed your unread pile.',
            'Go in for one paperback, leave with four',
            '{x}. Sniff some pages.',
            'Books for sale, batteries not needed',
        ],
    },
    planetarium: {
        nouns: ['a planetarium', 'indoor stargazing', 'a cosmic dome'],
        any: ['{x}: outer space, from a chair', 'Stars, guaranteed cloud-free', 'A planetarium. Feel tiny, nicely.'],
        date_night: ['{x}. Promise them the moon.'],
    },
    observatory: {
        nouns: ['an observatory', 'telescopes', 'astronomy'],
        any: ['{x}, for spying on space', 'An observatory. Things are looking up.', 'Telescopes: nosiness, as science'],
    },
    aquarium: {
        nouns: ['an aquarium', 'fish-watching', 'underwater life'],
        any: ['Lose a staring contest to a fish', '{x}, no snorkel needed', 'An aquarium. School is in.'],
        date_night: ['Plenty of fish, and you chose them'],
    },
    historic_ship: {
        nouns: ['a historic ship', 'an old vessel', 'a veteran boat'],
        any: ['A ship with stories. Say "ahoy".', '{x}. Pack your sea legs.', 'An old vessel, resting on its laurels'],
    },
    palace: {
        nouns: ['a palace', 'a grand residence', 'a stately home'],
        any: [
            'A palace. Pretend you are house-hunting.',
            '{x}. See how the 0.01% lived.',
            'A grand home. Imagine dusting it.',
        ],
    },
    castle: {
        nouns: ['a castle', 'a stronghold', 'old fortifications'],
        any: ['Storm a castle, politely', 'A stronghold: home security, old style', '{x}, built to say "go away"'],
    },
    historic_house: {
        nouns: ['a historic house', 'a period home', 'an old residence'],
        any: ['Snoop round a historic home, legally', 'A house with more past than you', '{x}, from before flat-pack'],
    },
    ruins: {
        nouns: ['ruins', 'old remains', 'an archaeological site'],
        any: [
            'Ruins. Some imagination required.',
            'Old remains: the ultimate fixer-upper',
            '{x}: a jigsaw, pieces missing',
            'Play archaeologist, minus the trowel',
        ],
    },
    tower: {
        date_night: ['{x}. Take things to the next level.'],
        nouns: ['a tower', 'a tall landmark', 'vertical architecture'],
        any: ['A tower. Neck stretch included.', '{x}. Somebody kept on building.', '{x}. Look up. More.'],
    },
    landmark: {
        nouns: ['a landmark', 'a well-known building', 'notable architecture'],
        any: [
            'A building with its own fan club',
            'A landmark. Be a tourist about it.',
            'Famous architecture to point at',
            'Admire a façade, use the word "façade"',
            'A famous building. Act impressed.',
        ],
    },
};
