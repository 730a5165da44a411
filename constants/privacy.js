export const PRIVACY = [
    {
        heading: 'No account',
        text: 'Your games, streak, settings and hidden places are stored on this phone only. So are your last few searches, for offline play, and four weeks of dealt places, to keep decks fresh. "Delete all local data" in Settings removes them.',
    },
    {
        heading: 'Your position',
        text: 'To find places, the app sends our server a position rounded to about 100 metres, with your must-haves, or the town name you type. The server neither stores nor logs them.',
    },
    {
        heading: 'Group Sessions',
        text: "The server holds a group's cards, nicknames and votes in memory, and deletes them when the group closes. A result waits for absent players until the group is 30 minutes old. A lobby whose host goes missing keeps only its code, for 5 minutes. Players see each other's nicknames and scores. Guests learn the eight places and roughly how far each is from the host, which can show where the host is to within a block or two. A host's store receipt is checked and not kept.",
    },
    {
        heading: 'Maps and mail',
        text: "The map and Directions use your phone's own maps provider, which learns the place you look at. A mail to Support holds only what you see before you send it.",
    },
    {
        heading: 'Places',
        text: 'Map data © OpenStreetMap contributors, under the Open Database License. Some cities use our starter set instead, which was written by an AI model and has no opening hours. Each winner names its source.',
        link: { label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' },
    },
    {
        heading: 'Towns',
        text: 'Town names and positions come from GeoNames, under the Creative Commons Attribution 4.0 licence.',
        link: { label: 'About GeoNames', url: 'https://www.geonames.org/about.html' },
    },
];
