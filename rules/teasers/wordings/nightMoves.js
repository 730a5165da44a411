const PUB_LINES = [
    'A pub. Fix the world by closing time.',
    'Just the one pint (a classic lie)',
    'Pints, and theories to go with them',
    'A pub. Pose as a regular.',
    'A pub. Whose round is it?',
    'Tall tales over a beer',
    'A tavern, where all quests begin',
    'Beer mats to flip, time to kill',
];

export default {
    bar: {
        nouns: ['a bar', 'a round of drinks', 'a watering hole', 'a nightcap'],
        serves: ['A bar that also does {x}', 'Drinks, with {x} as backup'],
        night_moves: [
            'You walk into a bar. No joke.',
            "Try to catch a bartender's eye",
            'Clink glasses, invent a reason',
            'One drink. Famous last words.',
            'A watering hole for night creatures',
            'A bar. Boldly ask for "my usual".',
            'Drinks, with gossip on the rocks',
            'A nightcap that may grow sequels',
            'Raise a glass to leaving the house',
        ],
        date_night: ['Two drinks, one pair of stools'],
    },
    pub: {
        nouns: ['a pub', 'a pint', 'a tavern', 'an alehouse'],
        serves: ['A pub with a sideline in {x}', 'Pints, chaperoned by {x}'],
        night_moves: PUB_LINES,
    },
    gastropub: {
        nouns: ['pub grub', 'a pint and a plate', 'tavern fare'],
        serves: ['A pub that cooks {x}', '{x}, with a pint on standby'],
        any: [
            'A pub that will also feed you',
            'Pint in one hand, fork in the other',
            'A tavern with a working kitchen',
        ],
        night_moves: ['Beer, plus food to soak it up', 'Came for a drink, stayed for dinner'],
    },
    cocktail_bar: {
        nouns: ['cocktails', 'mixed drinks', 'something shaken'],
        night_moves: [
            'Cocktails better dressed than you',
            'Shaken or stirred? Decide en route.',
            '{x}, accessories included',
            'Cocktails. Garnish counts as fruit.',
            'Mixology: chemistry you can sip',
        ],
        date_night: [
            'Cocktails. "Can I try yours?"',
            'Drinks shaken, feelings stirred',
            '{x}, with a garnish of flirting',
        ],
    },
    wine_bar: {
        nouns: ['a wine bar', 'a glass of vino', 'red or white'],
        night_moves: [
            'Swirl, sniff, bluff about wine',
            '{x}: grapes, all grown up',
            'Red or white? Say "notes of" a lot.',
        ],
        date_night: [
            'One bottle of vino, two glasses',
            'Wine. See if you two pair well.',
            'Uncork a bottle, spill a secret',
        ],
    },
    brewery: {
        nouns: ['a brewery', 'house-made beer', 'a taproom'],
        any: ['Beer with a very short commute', 'Drink a pint at its birthplace', 'A brewery. Call it research.'],
    },
    beer_garden: {
        implies: 'outdoor_seating',
        nouns: ['a beer garden', 'open-air pints', 'a cold one'],
        any: ['Beer, but it counts as fresh air', 'Pints under an actual sky', '{x}. Counts as going outside.'],
    },
    sports_bar: {
        nouns: ['a sports bar', 'drinks and a match', 'pints among fans'],
        any: [
            'A sports bar. Advise the referee.',
            'Watch athletes, lift a drink',
            "Drink, and cheer on strangers' teams",
        ],
    },
    tiki_bar: {
        nouns: ['a tiki bar', 'tropical cocktails', 'holiday drinks'],
        any: ['Tiki drinks: a holiday in a mug', 'Forecast: rum, tiny umbrellas', 'Tropical cocktails, no sunburn'],
    },
    hookah_lounge: {
        nouns: ['a hookah lounge', 'shisha', 'a water pipe'],
        any: ['Shisha, and nowhere to rush to', 'A hookah lounge. Outlook: cloudy.', 'Long talks round a water pipe'],
    },
    nightclub: {
        nouns: ['a nightclub', 'a dance floor', 'loud music'],
        any: [
            'Dance like your knees are new',
            'A nightclub. WHAT? A NIGHTCLUB.',
            'Cardio, with a DJ',
            'Unleash both of your dance moves',
            'Dance now, sleep eventually',
        ],
    },
    music_venue: {
        nouns: ['a music venue', 'a gig spot', 'a live stage'],
        any: ['A gig venue. See who is on.', 'Music with no skip button', 'Where bands make ears ring'],
    },
    jazz_club: {
        nouns: ['jazz', 'improvised music', 'bebop and friends'],
        any: ['Jazz. Nod like you follow it.', '{x}, where no note is wrong', 'Swing, solos, finger-snapping'],
        date_night: ['Jazz. You two can improvise.'],
    },
    comedy_club: {
        nouns: ['a comedy club', 'stand-up', 'live jokes'],
        any: ['Stand-up. Avoid the front row.', 'One mic, many punchlines', 'Comedy: an ab workout, seated'],
        date_night: ['Comedy. Hear their real laugh.'],
    },
    cabaret: {
        nouns: ['cabaret', 'a floor show', 'a variety stage'],
        any: [
            'Cabaret. Subtlety has the night off.',
            'A floor show, with feeling',
            '{x}. Expect razzle, maybe dazzle.',
        ],
    },
    karaoke: {
        nouns: ['karaoke', 'a singalong', 'a turn on the mic'],
        any: ['Karaoke. Talent optional.', 'Ruin a song you love, on a mic', '{x}: your shower voice, in public'],
    },
    casino: {
        nouns: ['a casino', 'games of chance', 'a small flutter'],
        any: [
            'A casino. Set a limit, feel like a spy.',
            '{x}. Practise your poker face.',
            'Games of chance. Mostly theirs.',
        ],
    },
    bowling_alley: {
        nouns: ['bowling', 'ten pins', 'strikes and spares'],
        any: ['Bowling, in borrowed shoes', 'Ten pins have it coming', 'Aim for a strike, meet the gutter'],
    },
};
