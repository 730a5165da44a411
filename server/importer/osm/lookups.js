// A place's town, hours, time zone and phone number each take a large library or list. One thread loads and
// compiles those once, and answers for all the threads that describe places.
import { on } from 'node:events';
import { hoursBehindGate } from '../../hours/behindGate.js';
import { readHours } from '../../hours/read.js';
import { zoneOf } from '../../hours/zones.js';
import { memoize } from '../../memoize.js';
import { loadTowns } from '../../towns/gazetteer.js';
import { townFinder } from '../../towns/nearestTown.js';
import { TILE_RADIUS_M, middleOf, tileAt } from '../tiles.js';
import { phoneOf } from './phone.js';
import { remarkBars } from './shut.js';

const TILES_REMEMBERED = 16;

const hoursBar = (text) => Boolean(text) && (readHours(text).isNeverOpen || remarkBars(text.replaceAll('"', '')));

/** Answers a `questionOn` a place (details.js), with null when its hours say that a player cannot get in. */
function lookUp([lat, lng, ownHours, gateHours, phoneText, phoneCountry], finderIn) {
    const rawHours = gateHours ? gateHours.reduce(hoursBehindGate, ownHours) : ownHours;
    if (hoursBar(ownHours) || (rawHours !== ownHours && hoursBar(rawHours))) return null;
    const hours = readHours(rawHours).hours ?? undefined;
    const place = { lat, lng, hours };
    const { nearestTown, statesAround } = finderIn(tileAt(place));
    const { name, country } = nearestTown(place);
    const isNearBorder = () => statesAround(place).some((state) => !state.startsWith(country));
    const phone = phoneOf(phoneText, phoneCountry ?? country, isNearBorder);
    return [name, country, zoneOf(place, statesAround), phone, hours, rawHours === hours ? undefined : rawHours];
}

let gazetteer;
const worldTowns = () => (gazetteer ??= loadTowns(undefined, { hasKeys: false }));

/** Answers each list of questions that comes through a `port`, until it closes. Without one, it only gets ready. */
export default async function answerQuestions({ port, towns = worldTowns() }) {
    if (!port) return;
    const finderIn = memoize(TILES_REMEMBERED, (tile) =>
        townFinder(towns.recordsAround(middleOf(tile), TILE_RADIUS_M)),
    );
    try {
        for await (const [questions] of on(port, 'message', { close: ['close'] })) {
            port.postMessage(questions.map((question) => lookUp(question, finderIn)));
        }
    } finally {
        port.close();
    }
}
