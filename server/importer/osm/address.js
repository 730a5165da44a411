const NUMBER_FIRST = new Set(
    'AU CA FR GB GG HK IE IM IN JE KE KI LK LU MA MC MY NG NZ PH PK PR SG TH US VN ZA'.split(' '),
);
const COMMA_BEFORE_NUMBER = new Set('AD BR BY ES KZ RU UA'.split(' '));
const JAPANESE_AREAS = ['addr:city', 'addr:suburb', 'addr:quarter', 'addr:neighbourhood'];

// Japan numbers blocks, not streets, and writes from the ward down.
function japaneseAddress(part) {
    const areas = JAPANESE_AREAS.map(part).join('').replace(/\d$/, '$&-');
    return (
        areas &&
        part('addr:block_number') &&
        areas + [part('addr:block_number'), part('addr:housenumber')].filter(Boolean).join('-')
    );
}

function streetLine(street, number, country) {
    if (!number) return street;
    if (NUMBER_FIRST.has(country)) return `${number} ${street}`;
    return COMMA_BEFORE_NUMBER.has(country) ? `${street}, ${number}` : `${street} ${number}`;
}

/**
 * An address as it is written where the place is, or else what it is near. `town` is the nearest `{ name, country }`.
 */
export function addressOf(tags, town, findNearestStreet) {
    const part = (key) => tags[key]?.trim();
    const country = part('addr:country')?.toUpperCase() ?? town.country;
    const street = part('addr:street') || part('addr:place');
    const number = part('addr:housenumber')?.replace(/\s*;(.*;)?\s*/, '–');
    return (
        (country === 'JP' && japaneseAddress(part)) ||
        (street && `${streetLine(street, number, country)}, ${part('addr:city') || town.name}`) ||
        part('addr:full') ||
        `Near ${[findNearestStreet()?.split(';')[0], part('addr:city') || town.name].filter(Boolean).join(', ')}`
    );
}
