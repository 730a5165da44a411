const NUMBER_FIRST = new Set(
    'AU CA FR GB GG HK IE IM IN JE KE KI LK LU MA MC MY NG NZ PH PK PR SG TH US VN ZA'.split(' '),
);
const COMMA_BEFORE_NUMBER = new Set('AD BR BY ES KZ RU UA'.split(' '));
const JAPANESE_AREAS = ['city', 'suburb', 'quarter', 'neighbourhood'];

// Japan numbers blocks, not streets, and writes from the ward down.
function japaneseAddress(part) {
    const areas = JAPANESE_AREAS.map(part).join('').replace(/\d$/, '$&-');
    return (
        areas && part('block_number') && areas + [part('block_number'), part('housenumber')].filter(Boolean).join('-')
    );
}

function streetLine(street, number, country) {
    if (!number) return street;
    if (NUMBER_FIRST.has(country)) return `${number} ${street}`;
    return COMMA_BEFORE_NUMBER.has(country) ? `${street}, ${number}` : `${street} ${number}`;
}

/** An address as it is written where the place is, or else what it is near. `town` is the nearest `{ name, country }`. */
export function addressOf(tags, town, findNearestStreet) {
    const part = (key) => tags[`addr:${key}`]?.trim();
    const country = part('country')?.toUpperCase() ?? town.country;
    const street = part('street') || part('place');
    const number = part('housenumber')?.replace(/\s*;(.*;)?\s*/, '–');
    return (
        (country === 'JP' && japaneseAddress(part)) ||
        (street && `${streetLine(street, number, country)}, ${part('city') || town.name}`) ||
        part('full') ||
        `Near ${[findNearestStreet()?.split(';')[0], part('city') || town.name].filter(Boolean).join(', ')}`
    );
}
