// Where a map's reader hands over. A record is what a place file stores, and may name its encyclopedia `article`.
import { CATEGORY_IDS } from '../../rules/categories.js';
import { lineOf } from '../places/batch.js';
import { idHashesOf } from '../places/idTable.js';
import { RECORD_FIELDS, storedPartOf } from '../places/record.js';
import { twinReachM } from '../places/twins.js';
import { claimOf, joinChain, marksOf } from './chains.js';
import { namesakeKeys } from './duplicates.js';
import { hashOf } from './hash.js';
import Tape from './Tape.js';

const BLANK = Object.fromEntries([...RECORD_FIELDS, 'article'].map((field) => [field, undefined]));
const NO_CLAIM = { key: '', rank: 0 };
const CATEGORIES_BY_BITS = Array.from({ length: 2 ** CATEGORY_IDS.length }, (_, bits) =>
    CATEGORY_IDS.filter((_, at) => bits & (1 << at)),
);

// The parts that follow a draft's numbers.
const [KEY, NAMESAKE_KEYS, MARKS, ID_HASHES, LINE, END] = [0, 1, 2, 3, 4, 5];

const latest = new Tape();

const numberFor = (text) => (text ? hashOf([text]) : 0);
const bitsOf = (categories = []) => categories.reduce((bits, id) => bits | (1 << CATEGORY_IDS.indexOf(id)), 0);
const bytesIn = (bytes, start, end) => bytes.subarray(start, end);

/** Records all have every field, so that V8 compiles the code that reads them only once. */
export const newRecord = () => ({ ...BLANK });

/**
 * A record's finished line, with the numbers that lead to any twin or other branch of it. Only the few that have one are
 * parsed again. A draft is read where it lies on a tape, and serves as an entry for batch.js.
 */
export default class Draft {
    #tape;
    #start;
    #partsStart;
    #key;

    /** The draft of a record that has these `splitNames`. It is good until the next is made. */
    static of(record, names) {
        const { name, providerId, article, chain, isClosed } = record;
        if (chain && !isClosed) joinChain(record, [claimOf(record)]);
        const marks = isClosed ? [] : marksOf(record, names);
        const claim = marks.length > 0 ? claimOf(record, names) : NO_CLAIM;

        const tape = latest.clear().push(numberFor(providerId)).push(record.lat).push(record.lng);
        tape.push(name ? twinReachM(record) : 0).push(isClosed ? 1 : 0);
        tape.push(numberFor(article)).push(numberFor(chain)).push(bitsOf(record.categories)).push(claim.rank);
        tape.pushText(claim.key).pushList(namesakeKeys(record, names)).pushList(marks);
        tape.pushList(idHashesOf(record)).pushText(lineOf(article ? storedPartOf(record) : record));
        return new Draft(tape);
    }

    /** Reads a draft's `whole` or `head` that was pushed as a list. */
    static next(tape) {
        const start = tape.skipPart();
        const end = tape.position;
        const draft = new Draft(tape.seek(start));
        tape.seek(end);
        return draft;
    }

    constructor(tape) {
        this.#tape = tape;
        this.#start = tape.position;
        this.number = tape.next();
        this.lat = tape.next();
        this.lng = tape.next();
        this.reachM = tape.nextInteger();
        this.isClosed = tape.next() === 1;
        this.article = tape.next() || undefined;
        this.chain = tape.next() || undefined;
        this.categories = CATEGORIES_BY_BITS[tape.nextInteger()];
        this.rank = tape.nextInteger();
        this.#partsStart = tape.position;
    }

    #at(part) {
        const tape = this.#tape.seek(this.#partsStart);
        for (let passed = 0; passed < part; passed++) tape.skipPart();
        return tape;
    }

    get namesakeKeys() {
        return this.#at(NAMESAKE_KEYS).nextList();
    }

    get marks() {
        return this.#at(MARKS).nextList();
    }

    get key() {
        return (this.#key ??= this.#at(KEY).nextText());
    }

    get idHashes() {
        return this.#at(ID_HASHES).nextList();
    }

    get line() {
        return this.#at(LINE).nextBytes(bytesIn);
    }

    get whole() {
        return this.#tape.numbers.subarray(this.#start, this.#at(END).position);
    }

    /** As much of it as chains.js reads. */
    get head() {
        return this.#tape.numbers.subarray(this.#start, this.#at(NAMESAKE_KEYS).position);
    }

    toRecord() {
        return Object.assign(newRecord(), JSON.parse(this.#at(LINE).nextText()), { article: this.article?.toString() });
    }
}
