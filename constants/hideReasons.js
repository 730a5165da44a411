/** How each of `HIDE_REASONS` reads. `opening` is the first line of its mail, and one with none offers no mail. */
export const REASON_WORDS = {
    closed: { label: 'Closed for good', opening: 'This place has closed for good.' },
    hours: { label: 'Wrong hours', opening: 'The right hours, if you know them: ' },
    spot: { label: 'Wrong spot on the map', opening: 'The right spot, if you know it (an address or a map link): ' },
    card: { label: 'Not what the card said', opening: 'This place is not what its card said.' },
    taste: { label: 'Just not for me', opening: null },
};
