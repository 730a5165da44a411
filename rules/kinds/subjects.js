// What a bar pours, a specialist shop sells, or a monument or landmark is.
const POURED = {
    irish: {
        label: 'Irish pub',
        emoji: ['☘️'],
        leads: ['Irish pub', 'Irish pints', 'Dublin-style pints', 'Celtic tavern'],
        isFlavour: true,
    },
    izakaya: { label: 'Izakaya', emoji: ['🏮', '🍢'], leads: ['Japanese tavern', 'Izakaya', 'Drinks and plates'] },
    taproom: { label: 'Beer bar', emoji: ['🍻'], leads: ['Beer bar', 'Taproom', 'Ales and lagers'], isFlavour: true },
    whisky: { label: 'Whisky bar', emoji: ['🥃'], leads: ['Whisky bar', 'Whisky', 'Malt spirits'] },
    gin: { label: 'Gin bar', emoji: ['🍸'], leads: ['Gin bar', 'Gin', 'G&Ts'] },
    rum: { label: 'Rum bar', emoji: ['🏴‍☠️'], leads: ['Rum bar', 'Rum', 'Sugarcane spirits'] },
    agave: { label: 'Agave bar', emoji: ['🌵'], leads: ['Mexican spirits', 'Agave drinks'] },
    sake: { label: 'Sake bar', emoji: ['🍶'], leads: ['Sake bar', 'Sake', 'Rice wine'] },
    bubbles: { label: 'Sparkling wine bar', emoji: ['🍾', '🥂'], leads: ['Sparkling wine', 'Bubbly'] },
    cider: { label: 'Cider bar', emoji: ['🍏'], leads: ['Cider bar', 'Cider', 'Apple brews'], isFlavour: true },
};

const SOLD = {
    tricks: { label: 'Magic shop', emoji: ['🎩'], leads: ['Magic shop', 'Conjuring trick store'] },
    jokes: { label: 'Joke shop', emoji: ['🤡'], leads: ['Joke shop', 'Pranks for sale'] },
    anime: { label: 'Anime shop', emoji: ['🎎'], leads: ['Anime shop', 'Japanese cartoon merch'] },
    collectables: { label: "Collectors' shop", emoji: ['🔍'], leads: ["Collectors' shop", 'Rare finds store'] },
    taxidermy: { label: 'Taxidermy shop', emoji: ['🦊'], leads: ['Taxidermy shop', 'Stuffed animals'] },
    umbrellas: { label: 'Umbrella shop', emoji: ['☂️'], leads: ['Umbrella shop', 'Brolly store'] },
    kites: { label: 'Kite shop', emoji: ['🪁'], leads: ['Kite shop', 'Flying toys'] },
};

const BUILT = {
    war: {
        label: 'War memorial',
        emoji: ['🎖️', '🕊️'],
        leads: ['War memorial', 'Wartime monument', 'Remembrance site'],
        isFlavour: true,
    },
    gate: {
        label: 'Monumental gate',
        emoji: ['🚪', '🏛️'],
        leads: ['Grand gateway', 'Grand archway', 'Monumental portal'],
    },
    column: {
        label: 'Memorial column',
        emoji: ['🗼', '🏛️'],
        leads: ['Memorial column', 'Monumental pillar'],
        isFlavour: true,
    },
    rider: {
        label: 'Equestrian statue',
        emoji: ['🐎'],
        leads: ['Horseback statue', 'Mounted figure'],
        isFlavour: true,
    },
    figure: {
        label: 'Memorial statue',
        emoji: ['🗿', '👤'],
        leads: ['Memorial statue', 'Statue', 'Sculpted figure'],
        isFlavour: true,
    },
    skyscraper: { label: 'Skyscraper', emoji: ['🏙️'], leads: ['Skyscraper', 'High-rise'], worth: 0.06 },
    terminal: { label: 'Landmark station', emoji: ['🚉'], leads: ['Landmark station', 'Railway hall'] },
    mansion: { label: 'Landmark house', emoji: ['🏡'], leads: ['Landmark house', 'Noted residence'] },
};

export default { ...POURED, ...SOLD, ...BUILT };
