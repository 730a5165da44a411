export default {
    animal_cafe: {
        nouns: ['an animal café', 'drinks among creatures', 'tea with critters'],
        any: ['A café where animals are management', 'Sip a drink, be judged by a creature', 'Hot drinks, live pets'],
    },
    game_cafe: {
        nouns: ['board games', 'drinks and dice', 'tabletop rivalry'],
        any: ['Board games. Friendships may vary.', 'Drinks, dice, betrayal', 'Argue over a rulebook, with drinks'],
    },
    odd_museum: {
        nouns: ['an oddball museum', 'peculiar exhibits', 'a strange collection'],
        any: [
            'Yes, there is a museum for that',
            'Exhibits no school trip would cover',
            'A niche obsession, put on display',
            'A collection that raises questions',
        ],
    },
    escape_room: {
        nouns: ['an escape room', 'a locked-door puzzle', 'clues and padlocks'],
        any: ['Get locked in, for fun', 'An escape room. Panic as a team.', 'Solve puzzles to earn your exit'],
    },
    arcade: {
        nouns: ['an arcade', 'game machines', 'button-mashing'],
        any: ['An arcade. One more go. One more.', 'Mash buttons, chase a high score', '{x}: bleep, bloop, game over'],
    },
    maze: {
        nouns: ['a maze', 'a labyrinth', 'a winding puzzle'],
        any: ['{x}. Get lost, by design.', 'A labyrinth: the long way, on purpose', '{x}. Your satnav cannot help.'],
    },
    carousel: {
        nouns: ['a carousel', 'a merry-go-round', 'a fairground spin'],
        any: ['A carousel. You are never too old.', '{x}. Go nowhere, happily.', 'A merry-go-round. Pick your steed.'],
    },
    theme_park: {
        nouns: ['a theme park', 'rides', 'amusements'],
        any: [
            'A theme park. Act your shoe size.',
            '{x}: fun on an industrial scale',
            'Amusements for your inner child',
        ],
    },
    flea_market: {
        nouns: ['a flea market', 'second-hand stalls', 'a good rummage'],
        any: ["Rummage through strangers' pasts", 'A flea market. Fleas not included.', '{x}. Haggle for junk.'],
    },
    occult_shop: {
        nouns: ['a mystic shop', 'esoteric business', 'a brush with the occult'],
        any: ['A mystic shop. They saw you coming.', 'Retail, but supernatural', '{x}. The signs say go.'],
    },
    antique_shop: {
        nouns: ['an antique shop', 'vintage finds', 'old treasures'],
        any: [
            'Antiques. Possibly haunted.',
            '{x}: history with price tags',
            "Shop for someone else's heirlooms",
            'Old things for sale. Mind your elbows.',
        ],
    },
    record_shop: {
        nouns: ['a record shop', 'crate-digging', 'racks of albums'],
        any: ['A record shop. Flip, flip, gasp.', '{x}: music you can hold', 'Dig for albums no algorithm knows'],
    },
    game_shop: {
        nouns: ['a game shop', 'a hobby store', 'tabletop supplies'],
        any: ['A game shop. Roll for willpower.', '{x}, rulebook included', '{x}. Buy your next family feud.'],
    },
    odd_shop: {
        nouns: ['an oddball shop', 'niche retail', 'a curious store'],
        any: [
            'A shop with a very specific passion',
            'Things you never knew were for sale',
            'Niche retail. Extremely niche.',
            "A store for nobody's grocery list",
        ],
    },
    shipwreck: {
        nouns: ['a wreck', 'a stranded hulk', 'a lost vessel'],
        any: ['A wreck, going nowhere slowly', '{x}, slowly joining the sea', 'A vessel at its final stop'],
    },
    famous_tree: {
        nouns: ['a famous tree', 'a leafy celebrity', 'one notable trunk'],
        any: ['A tree more famous than you', '{x}. All bark, no autographs.', '{x}, quietly outliving us all'],
    },
    cave: {
        nouns: ['a cave', 'a hole in the rock', 'a grotto'],
        any: ['A cave: the original studio flat', '{x}. Peer inside the planet.', 'A hole in rock. Test its echo.'],
    },
    windmill: {
        nouns: ['a windmill', 'sails on dry land', 'breeze-powered machinery'],
        any: ['A windmill. Big fan.', 'A building with sails, going nowhere', '{x}: green before it was cool'],
    },
    fountain: {
        nouns: ['a fountain', 'a water feature', 'ornamental plumbing'],
        any: ['A fountain. Have a wish ready.', '{x}: H2O, showing off', '{x}. Mild splash risk.'],
    },
    mural: {
        nouns: ['a mural', 'street art', 'a decorated wall', 'public artwork'],
        any: [
            '{x} with something to say',
            '{x}, too big for a fridge door',
            'A mural. Step back. Further.',
            'Street art, no velvet rope',
            'Go and stare at a wall. An arty one.',
            'A picture that came with a building',
            'Wall art no thief could carry',
            'A mural for your next profile photo',
        ],
    },
    art_installation: {
        nouns: ['an art installation', 'a public artwork', 'a creative experiment'],
        any: [
            'An installation. Yes, that is the art.',
            'Public art. Theories welcome.',
            'Public art, left here on purpose',
            '{x}. Ask "but why?"',
        ],
    },
    statue: {
        nouns: ['a statue', 'a sculpted figure', 'a likeness in 3D'],
        any: [
            'A statue. Find out who, and why.',
            '{x}, unbeaten at staring contests',
            '{x}, still holding that pose',
            'A statue. Very good listener.',
        ],
    },
    sculpture: {
        nouns: ['a sculpture', 'art in 3D', 'a public artwork'],
        any: [
            '{x}. Guess its title.',
            'Art you can walk all the way round',
            '{x}. Try copying its pose.',
            'A sculpture, loose in public',
            'Heavy art. Do not try to lift.',
            '{x}. But what is it?',
            'An artwork out in all weathers',
        ],
    },
    curiosity: {
        nouns: ['a local curiosity', 'an offbeat sight', 'a quirky attraction'],
        any: [
            'A local curiosity. Go and gawp.',
            'A sight that fits no category',
            'An attraction easier seen than explained',
            'One of those "you had to be there" sights',
            'A photo stop that needs a caption',
            'Sightseeing, wildcard edition',
        ],
    },
};
