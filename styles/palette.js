export const palette = {
    ground: '#201925',
    card: '#2A1E30',
    dialog: '#1A1625',
    scrim: 'rgba(0, 0, 0, 0.75)',
    shade: 'rgba(18, 12, 24, 0.55)',
    wash: 'rgba(255, 255, 255, 0.06)',
    border: 'rgba(255, 255, 255, 0.1)',
    track: 'rgba(255, 255, 255, 0.16)',
    clear: 'transparent',

    text: '#FFFFFF',
    textSoft: '#B8A5C4',
    slate: '#857A8F',
    ink: '#1A1625',

    accent: '#CC31E8',
    accentText: '#D394F5',
    violet: '#9333EA',
    violetDeep: '#7C3AED',
    periwinkle: '#667EEA',
    orchid: '#B954EC',

    coral: '#FF8787',
    mint: '#A8E6CF',
    amber: '#FFB84D',
    sky: '#93B4FF',
    pink: '#FF9EC7',
    lemon: '#FFE66D',
    teal: '#4ECDC4',
};

// By seed. Eight hues round the wheel, placed so that the sooner two cards can meet, the further apart they are.
const CARD_TINTS = ['#FF5F5F', '#4A90FF', '#2FD67B', '#DDF247', '#B866FF', '#FF94DA', '#FFA033', '#4DE3F7'];

/** The hue that a card keeps from its first pair to the winner's page. */
export const cardTint = ({ seed }) => CARD_TINTS[seed - 1];

export const gradients = {
    button: [palette.violet, palette.violetDeep],
    rim: [palette.accent, palette.periwinkle, palette.accent],
    bar: [palette.periwinkle, palette.accent],
    urgent: [palette.amber, palette.coral],
    foil: [palette.violet, palette.orchid, palette.periwinkle],
};

/** A hue as a faint fill inside a stronger border. */
export function tint(hue) {
    return { backgroundColor: `${hue}1F`, borderColor: `${hue}4D`, borderWidth: 1 };
}

export function glow(hue) {
    return { boxShadow: `0 4px 8px ${hue}4D` };
}

export const surfaces = {
    card: { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 },
    wash: { backgroundColor: palette.wash, borderColor: palette.border, borderWidth: 1 },
};
