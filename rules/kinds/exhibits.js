// What a museum shows.
export default {
    art: {
        label: 'Art museum',
        emoji: ['🖼️', '🎨'],
        leads: ['Art museum', 'Art exhibits', 'Gallery', 'Creative exhibits'],
        isRomantic: true,
    },
    modern_art: {
        label: 'Modern art museum',
        emoji: ['🎨', '🔶'],
        leads: ['Modern art', 'Contemporary gallery', 'Gallery of today'],
        resembles: 'art',
        isRomantic: true,
    },
    history: {
        label: 'History museum',
        emoji: ['📜', '⏳'],
        leads: ['History museum', 'History exhibits', 'Historic exhibits', 'Bygone days'],
    },
    archaeology: {
        label: 'Archaeology museum',
        emoji: ['🏺', '⛏️'],
        leads: ['Archaeology museum', 'Ancient artefacts', 'Dug-up relics'],
    },
    science: {
        label: 'Science museum',
        emoji: ['🔬', '🧪'],
        leads: ['Science museum', 'Science exhibits', 'Tech exhibits', 'How things work'],
    },
    nature: {
        label: 'Natural history museum',
        emoji: ['🦴', '🦋'],
        leads: ['Natural history', 'Nature exhibits', 'Life on Earth'],
    },
    transport: {
        label: 'Transport museum',
        emoji: ['🚂', '⚙️'],
        leads: ['Transport museum', 'Vehicle exhibits', 'Historic vehicles', 'Moving machines'],
    },
    maritime: {
        label: 'Maritime museum',
        emoji: ['⚓', '⛵'],
        leads: ['Maritime museum', 'Seafaring exhibits', 'Ships and sailors'],
    },
    military: {
        label: 'Military museum',
        emoji: ['🎖️'],
        leads: ['Military history', 'Wartime exhibits', 'Armed forces'],
    },
    music: {
        label: 'Music museum',
        emoji: ['🎼', '🎻'],
        leads: ['Music museum', 'Music exhibits', 'Exhibits on sound', 'Song history'],
    },
    film: { label: 'Film museum', emoji: ['🎬', '🎞️'], leads: ['Film museum', 'Movie exhibits', 'Cinema history'] },
    photography: {
        label: 'Photography museum',
        emoji: ['📷'],
        leads: ['Photo museum', 'Photo exhibits', 'Camera exhibits', 'Lens work'],
    },
    design: {
        label: 'Design museum',
        emoji: ['📐', '🪑'],
        leads: ['Design museum', 'Design exhibits', 'Style exhibits', 'Form and style'],
    },
    money: {
        label: 'Money museum',
        emoji: ['💰', '💵'],
        leads: ['Money museum', 'Money exhibits', 'Finance exhibits', 'Coins and notes'],
    },
    person: {
        label: 'Biographical museum',
        emoji: ['🖋️', '👤'],
        leads: ['Biography museum', 'Biography exhibits', "One person's past"],
    },
    literature: {
        label: 'Literary museum',
        emoji: ['✒️', '📖'],
        leads: ['Literary museum', 'Exhibits on writers', 'Book history'],
    },
    religion: {
        label: 'Religious museum',
        emoji: ['🕯️'],
        leads: ['Religious exhibits', 'Exhibits on faith', 'Sacred objects'],
    },
    sport: {
        label: 'Sports museum',
        emoji: ['🏆'],
        leads: ['Sports museum', 'Sports exhibits', 'Exhibits on athletes', 'Trophy history'],
    },
    children: {
        label: "Children's museum",
        emoji: ['🧸'],
        leads: ["Children's museum", "Kids' exhibits", 'Family discovery'],
        worth: 0.15,
    },
    medicine: {
        label: 'Medical museum',
        emoji: ['🩺', '💊'],
        leads: ['Medical museum', 'Medical exhibits', 'Health exhibits', 'Healing history'],
    },
    peoples: {
        label: 'Ethnographic museum',
        emoji: ['🌍', '🧶'],
        leads: ['Folk culture museum', 'Folk culture exhibits', 'Peoples and traditions'],
    },
    jewish: {
        label: 'Jewish museum',
        emoji: ['🕎'],
        leads: ['Jewish museum', 'Exhibits on Judaism', 'Heritage displays'],
    },
    post: { label: 'Postal museum', emoji: ['📮'], leads: ['Postal museum', 'Mail exhibits', 'Stamps and letters'] },
    cartoons: { label: 'Cartoon museum', emoji: ['💬', '✏️'], leads: ['Cartoon museum', 'Comic art', 'Drawn stories'] },
    industry: {
        label: 'Industrial museum',
        emoji: ['🏭', '⚙️'],
        leads: ['Industrial museum', 'Industry exhibits', 'Working history'],
    },
    illusions: { label: 'Illusion museum', emoji: ['🌀', '👁️'], leads: ['Optical illusions', 'Visual trick exhibits'] },
    wax: { label: 'Wax museum', emoji: ['🕴️'], leads: ['Waxworks', 'Lifelike figure exhibits'] },
    torture: { label: 'Torture museum', emoji: ['⛓️'], leads: ['Torture museum', 'Punishment exhibits'] },
    toys: { label: 'Toy museum', emoji: ['🧸', '🪀'], leads: ['Toy museum', 'Toy exhibits', 'Childhood exhibits'] },
    perfume: { label: 'Perfume museum', emoji: ['👃'], leads: ['Perfume museum', 'Scent exhibits'] },
    anatomy: { label: 'Anatomy museum', emoji: ['💀', '🧠'], leads: ['Anatomy museum', 'Human body exhibits'] },
    arcade_machines: {
        label: 'Arcade museum',
        emoji: ['🕹️'],
        leads: ['Old arcade machines', 'Retro video games', 'Coin-op classics'],
    },
    upside_down: { label: 'Upside-down house', emoji: ['🙃'], leads: ['Upside-down house', 'Topsy-turvy rooms'] },
    selfies: { label: 'Selfie museum', emoji: ['🤳'], leads: ['Selfie museum', 'Photo sets'] },
};
