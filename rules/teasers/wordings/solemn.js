const SOLEMN_WORDS = [
    /memori|rememb|holocaust|shoah|genocid|slave|victim|terror|massacre|martyr|resistance|liberation|\bwar\b|9\/11/,
    /cemeter|burial|churchyard|graveyard|\b(grave|tomb|crypt)s?\b|mausole|catacomb|ossuar|jewish|judisch|ebraic/,
    /gedenk|mahnmal|opfer|\bstasi|liberazione|deporta|internment|мемориал|памят|блокад|жертв|кладбищ|慰霊|墓/,
];

/** A museum, park or sculpture can be a memorial with no tag to say so. This is tried on its folded name. */
export const SOLEMN_NAME = new RegExp(SOLEMN_WORDS.map(({ source }) => source).join('|'));

export default {
    cathedral: {
        isSolemn: true,
        nouns: ['a cathedral', 'a great church', 'a house of worship'],
        any: ['A cathedral. Remember to look up.', 'Architecture built on faith'],
    },
    church: {
        isSolemn: true,
        nouns: ['a church', 'a house of worship', 'a sacred building'],
        any: ['A church that rewards a closer look', 'Soft steps in a place of prayer'],
    },
    mosque: {
        isSolemn: true,
        nouns: ['a mosque', 'a Muslim house of prayer', 'a sacred building'],
        any: ['A mosque to admire, between prayers'],
    },
    synagogue: {
        isSolemn: true,
        nouns: ['a synagogue', 'a Jewish house of prayer', 'a sacred building'],
        any: ["A synagogue, and a community's story"],
    },
    shrine: {
        isSolemn: true,
        nouns: ['a shrine', 'a sacred site', 'a place of prayer'],
        any: ['A shrine. Leave your hurry outside.'],
    },
    temple: {
        isSolemn: true,
        nouns: ['a temple', 'a place of devotion', 'a sacred site'],
        any: ['A temple. Breathe, look, listen.'],
    },
    cemetery: {
        isSolemn: true,
        nouns: ['a cemetery', 'a burial ground', 'a resting place'],
        any: ['Walk softly among old stories in stone', 'A graveyard, every name a life'],
    },
    monument: {
        isSolemn: true,
        nouns: ['a monument', 'a historic marker', 'a commemorative site'],
        any: ['A monument. Find out what it marks.', 'Built so that people would remember'],
    },
    war_relic: {
        isSolemn: true,
        nouns: ['a military relic', 'a remnant of wartime', 'an old line of defence'],
        any: ['Military history, still in place'],
    },
};
