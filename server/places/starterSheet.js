import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { KnownFor, Place } from '../../rules/shapes.js';

const REQUIRED_COLUMNS = ['name', 'lat', 'lng', 'kind'];
const KNOWN_FOR_COLUMNS = Object.keys(KnownFor.entries);
const FACT_COLUMNS = ['year', 'maker', 'height_m', 'hectares', ...KNOWN_FOR_COLUMNS];
const COLUMNS = [...REQUIRED_COLUMNS, 'tags', 'address', 'name_en', ...FACT_COLUMNS];

const NUMBER_COLUMNS = {
    lat: { field: 'lat', expected: 'a number from -90 to 90' },
    lng: { field: 'lng', expected: 'a number from -180 to 180' },
    year: { field: 'foundedYear', expected: 'a year such as 1959' },
    height_m: { field: 'heightM', expected: 'a number of metres such as 52.5' },
    hectares: { field: 'areaM2', expected: 'a number such as 1200 or 1.2', scale: 10000 },
};
const DECIMAL = /^[-+]?\d*[.,]?\d+(e[-+]?\d+)?$/i;
// "1,200" and "1.200" are each a thousand times more in some countries than in others.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readHeader(cells) {
    const header = cells.map((cell) => cell.trim().toLowerCase().replace(/[ -]/, '_') || false);
    const named = header.filter(Boolean);
    const missing = REQUIRED_COLUMNS.find((column) => !named.includes(column));
    const extra = named.find((column, at) => !COLUMNS.includes(column) || named.indexOf(column) < at);
    if (!missing && !extra) return header;
    const fault = missing ? `lacks "${missing}"` : `has an extra "${extra}"`;
    throw new Error(`The first line must name the columns (${COLUMNS.join(',')}), and it ${fault}.`);
}

/** The fields of a Place that a row gives as numbers, with a decimal point or comma. */
export function numbersIn(row) {
    const numbers = {};
    for (const [column, { field, expected, scale }] of Object.entries(NUMBER_COLUMNS)) {
        const text = (row[column] ?? '').replace('−', '-');
        const isRequired = REQUIRED_COLUMNS.includes(column);
        if (!text && !isRequired) continue;
        const number = Number(text.replace(',', '.'));
        numbers[field] = scale ? Math.round(number * scale) : number;
        const isClear = DECIMAL.test(text) && (isRequired || !AMBIGUOUS.test(text));
        if (!isClear || !v.is(Place.entries[field], numbers[field])) {
            throw new Error(`${column} must be ${expected}, not "${text}".`);
        }
    }
    return numbers;
}

/** A Place's `knownFor`, unless the row leaves all of it blank. */
export function knownForIn(row) {
    const filled = KNOWN_FOR_COLUMNS.filter((column) => row[column]);
    const overlong = filled.find((column) => !v.is(KnownFor.entries[column], row[column]));
    if (overlong) throw new Error(`${overlong} is too long for a card: "${row[overlong]}".`);
    return filled.length > 0 && { knownFor: Object.fromEntries(filled.map((column) => [column, row[column]])) };
}

const tidy = (cell) => cell.normalize().replace(/\s+/g, ' ').trim();

/** Calls `onRow` with each row of a starter file, by column name. Any error is given the file and the line. */
export function readSheet(path, onRow) {
    let line = 1;
    try {
        const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
        const rows = parse(text, {
            // No column's name holds any of these, so the first is the one that the spreadsheet chose.
            delimiter: /[,;\t]/.exec(text)?.[0],
            record_delimiter: ['\r\n', '\n', '\r'],
            columns: (cells) => readHeader(cells.map(tidy)),
            info: true,
            trim: true,
            relax_column_count_less: true,
            skip_empty_lines: true,
            skip_records_with_empty_values: true,
        });
        for (const { record, info } of rows) {
            line = info.lines;
            onRow(Object.fromEntries(Object.entries(record).map(([column, cell]) => [column, tidy(cell)])));
        }
    } catch (cause) {
        throw new Error(`${path}, line ${cause.lines ?? line}: ${cause.message}`, { cause });
    }
}
