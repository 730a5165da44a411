/** Where distances can run from, besides the player, by `measuredFrom`. A card has room only for the `shortName`. */
export const ORIGINS = {
    town: { name: 'the town centre', shortName: 'the centre', staysPut: true },
    pin: { name: 'the pin', shortName: 'the pin', staysPut: true },
    host: { name: 'the host', shortName: 'the host', staysPut: false },
};
