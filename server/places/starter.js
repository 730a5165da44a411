import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import zoneAt from '@photostructure/tz-lookup';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { metresBetween } from '../../rules/geo.js';
import { fold } from '../../rules/text.js';
import { KINDS } from '../../rules/kinds.js';
import { TRAITS } from '../../rules/traits.js';
import { knownForIn, numbersIn, readSheet } from './starterSheet.js';

const STARTER_DIRECTORY = fileURLToPath(new URL('../data/starter', import.meta.url));
const MAX_CITY_SPAN_M = 60000;

// The tags that are neither a trait nor a category. `paid` clears a price that the kind would wrongly settle.
const FIELD_TAGS = new Map([
    ['notable', { notable: true }],
    ['indoor', { setting: 'indoor' }],
    ['outdoor', { setting: 'outdoor' }],
    ['paid', { priceLevel: null }],
    ...['free', '$', '$$', '$$$'].map((tag, priceLevel) => [tag, { priceLevel }]),
]);

const slugOf = (text) =>
    (
        fold(text)
            .replace(/['’]/g, '')
            .match(/[\p{L}\p{N}]+/gu) ?? []
    ).join('-');
const townOf = (city) => city.replaceAll('-', ' ').replace(/(?<=^| )./g, (letter) => letter.toUpperCase());
const isKnownTag = (tag) => FIELD_TAGS.has(tag) || TRAITS.includes(tag) || CATEGORY_IDS.includes(tag);

function toRecord(row, city) {
    const slug = slugOf(row.name_en || row.name || '');
    if (!row.name || !slug) throw new Error('The place has no name.');
    const numbers = numbersIn(row);
    const kind = (row.kind ?? '').toLowerCase();
    if (!Object.hasOwn(KINDS, kind)) throw new Error(`"${kind}" is not a kind in rules/kinds/.`);
    const written = row.tags?.toLowerCase().match(/[^\s,;]+/g) ?? [];
    const tags = [...new Set(written.includes('paid') ? [...written, 'ticketed'] : written)];
    const unknown = tags.find((tag) => !isKnownTag(tag));
    if (unknown) {
        const others = [...FIELD_TAGS.keys()].join(' ');
        throw new Error(`"${unknown}" is not a category, a trait in rules/traits.js, or one of: ${others}.`);
    }

    const { categories, setting, priceLevel } = KINDS[kind];
    const town = townOf(city);
    const record = {
        providerId: `starter:${slugOf(city)}/${slug}`,
        name: row.name,
        ...(row.name_en && { nameEn: row.name_en }),
        ...numbers,
        ...(row.maker && { maker: row.maker }),
        ...knownForIn(row),
        address: row.address ? `${row.address}, ${town}` : `Near ${town}`,
        town,
        zone: zoneAt(numbers.lat, numbers.lng),
        categories: CATEGORY_IDS.filter((id) => categories.includes(id) || tags.includes(id)),
        types: [kind, ...tags.filter((tag) => TRAITS.includes(tag))],
        setting,
        priceLevel,
    };
    return Object.assign(record, ...tags.map((tag) => FIELD_TAGS.get(tag)));
}

function checkAgainstEarlier(record, earlier) {
    if (earlier.some((other) => other.providerId === record.providerId)) {
        throw new Error(`"${record.name}" is listed twice.`);
    }
    const metres = metresBetween(earlier[0] ?? record, record);
    if (metres > MAX_CITY_SPAN_M) {
        throw new Error(
            `"${record.name}" is ${Math.round(metres / 1000)} km from "${earlier[0].name}". Check both points.`,
        );
    }
}

function readCity(path) {
    const records = [];
    readSheet(path, (row) => {
        const record = toRecord(row, basename(path, '.csv'));
        checkAgainstEarlier(record, records);
        records.push(record);
    });
    return records;
}

/** The place records in a folder of CSV files, each named after its town (san-francisco.csv). */
export function readStarterRecords(directory = STARTER_DIRECTORY) {
    const files = readdirSync(directory).filter((file) => file.endsWith('.csv') && !file.startsWith('.'));
    return files.sort().flatMap((file) => readCity(join(directory, file)));
}
