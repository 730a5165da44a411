// Words that claim nothing, for when the record is bare or the name rules out what it says.

export const GENERIC_LEADS = {
    feed_me: ['Something tasty', 'A bite', 'Good grub'],
    get_weird: ['Something odd', 'A curiosity', 'Wild card'],
    touch_grass: ['Fresh air', 'Somewhere outdoors', 'Open sky'],
    big_brain: ['Something to learn', 'Brain food', 'Culture'],
    night_moves: ['A night out', 'Somewhere late', 'Evening plans'],
    date_night: ['A date', 'Somewhere for two', 'Romance'],
};

/** A deck's worth in each category's voice. */
export const CATEGORY_HOOKS = {
    feed_me: [
        'come hungry',
        'bring an appetite',
        'your stomach votes yes',
        'no washing-up',
        'napkins ready',
        'treat yourself',
        'go on, tuck in',
        'beats your fridge',
        "you've earned it",
        'follow your nose',
    ],
    get_weird: [
        'because why not',
        'explain it later',
        'stay curious',
        'ask no questions',
        'take a detour',
        'see for yourself',
        'for your camera roll',
        'go have a look',
        'expect anything',
    ],
    touch_grass: [
        'leave your sofa',
        'stretch those legs',
        'sky included',
        'no ceiling',
        'phone in pocket',
        'breathe a bit',
        'bring a friend',
        'go for a wander',
        'shoes on',
    ],
    big_brain: [
        'leave a bit smarter',
        'feed your head',
        'bring questions',
        'quiz night ammunition',
        'go ponder',
        'look closer',
        'nod knowingly',
        'for curious minds',
        'stroke your chin',
    ],
    night_moves: [
        'bedtime can wait',
        'just one, honest',
        'see where it goes',
        'cheers to that',
        'going-out shoes on',
        'rally your people',
        'grab your coat',
        'first round is yours',
        'tomorrow can wait',
    ],
    date_night: [
        'better for two',
        'bring your favourite person',
        'phones face down',
        'an excuse to dress up',
        'make a memory',
        'go hand in hand',
        'just you two',
        'linger a while',
        'make eyes',
    ],
};

export const QUIET_HOOKS = [
    'take your time',
    'go gently',
    'a moment to reflect',
    'pause a while',
    'step softly',
    'look slowly',
    'visit with care',
    'stop, then listen',
];

export const TICKET_HOOKS = [
    'you need a ticket',
    'ticket needed: check listings',
    'ticketed, on show nights',
    'book a seat first',
];

// These have no word of three letters, so no name can rule them out.
export const LAST_LEAD = 'Up to it';
export const LAST_HOOK = 'go on';
