export default {
    art: {
        label: 'Art',
        emoji: ['🖼️', '🎨'],
        leads: ['Art museum', 'Art collection', 'Gallery halls', 'Creative exhibits'],
    },
    modern_art: {
        label: 'Modern art',
        emoji: ['🎨', '🔶'],
        leads: ['Modern art', 'Contemporary works', 'Recent creations'],
    },
    history: { label: 'History', emoji: ['📜', '⏳'], leads: ['History museum', 'History exhibits', 'Bygone days'] },
    archaeology: {
        label: 'Archaeology',
        emoji: ['🏺', '⛏️'],
        leads: ['Archaeology museum', 'Ancient artefacts', 'Dug-up relics'],
    },
    science: {
        label: 'Science',
        emoji: ['🔬', '🧪'],
        leads: ['Science museum', 'Science exhibits', 'How things work'],
    },
    nature: {
        label: 'Natural history',
        emoji: ['🦴', '🦋'],
        leads: ['Natural history', 'Nature exhibits', 'Life on Earth'],
    },
    transport: {
        label: 'Transport',
        emoji: ['🚂', '⚙️'],
        leads: ['Transport museum', 'Historic vehicles', 'Moving machines'],
    },
    maritime: {
        label: 'Maritime',
        emoji: ['⚓', '⛵'],
        leads: ['Maritime museum', 'Seafaring history', 'Ships, sailors'],
    },
    military: { label: 'Military', emoji: ['🎖️'], leads: ['Military history', 'Wartime exhibits', 'Armed forces'] },
    music: { label: 'Music', emoji: ['🎼', '🎻'], leads: ['Music museum', 'Music history', 'Sound exhibits'] },
    film: { label: 'Film', emoji: ['🎬', '🎞️'], leads: ['Film museum', 'Cinema history', 'Movie exhibits'] },
    photography: { label: 'Photography', emoji: ['📷'], leads: ['Photography', 'Photo exhibits', 'Camera work'] },
    design: { label: 'Design', emoji: ['📐', '🪑'], leads: ['Design museum', 'Design exhibits', 'Form and style'] },
    money: { label: 'Money', emoji: ['💰', '💵'], leads: ['Money museum', 'Coins and notes', 'Financial history'] },
    person: {
        label: 'Biographical',
        emoji: ['🖋️', '👤'],
        leads: ['Life-story museum', 'Biography exhibits', "One person's story"],
    },
    literature: {
        label: 'Literary',
        emoji: ['✒️', '📖'],
        leads: ['Literary museum', 'Literary exhibits', "Writers' history"],
    },
    religion: {
        label: 'Religious',
        emoji: ['🕯️'],
        leads: ['Religious exhibits', 'Sacred objects', 'Faith, explained'],
    },
    sport: { label: 'Sports', emoji: ['🏆'], leads: ['Sports museum', 'Sporting history', 'Athletic exhibits'] },
    children: {
        label: "Children's",
        emoji: ['🧸'],
        leads: ["Children's museum", "Kids' exhibits", 'Family discovery'],
    },
    medicine: {
        label: 'Medical',
        emoji: ['🩺', '💊'],
        leads: ['Medical museum', 'Healing history', 'Health exhibits'],
    },
};
