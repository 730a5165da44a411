// A place's hours, time zone, phone number and brand each take a large library or list. One thread loads and compiles
// those, and answers for all the threads that describe places.
import { on } from 'node:events';
import { hoursBehindGate } from '../../hours/behindGate.js';
import { readHours } from '../../hours/read.js';
import { zoneOf } from '../../hours/zones.js';
import { declaredChain } from '../brands/declaredChain.js';
import { phoneOf } from './phone.js';
import { remarkBars } from './shut.js';
import { websiteOf } from './website.js';

const hoursBar = (text) => Boolean(text) && (readHours(text).isNeverOpen || remarkBars(text.replaceAll('"', '')));

/** Fields for its record, or null when its hours say that a player cannot get in. */
function lookUp(question) {
    const { lat, lng, states, country, ownHours, gateHours, phone, phoneCountry } = question;
    const rawHours = gateHours ? gateHours.reduce(hoursBehindGate, ownHours) : ownHours;
    if (hoursBar(ownHours) || (rawHours !== ownHours && hoursBar(rawHours))) return null;
    const hours = readHours(rawHours).hours ?? undefined;
    const website = websiteOf(question.website);
    return {
        website,
        chain: declaredChain(question, website),
        hours,
        rawHours: rawHours === hours ? undefined : rawHours,
        zone: zoneOf({ lat, lng, hours }, () => states),
        phone: phoneOf(phone, phoneCountry ?? country, () => states.some((state) => !state.startsWith(country))),
    };
}

/** Answers each list of questions that comes through a port, until it closes. */
export async function answerQuestions(port) {
    try {
        for await (const [questions] of on(port, 'message', { close: ['close'] }))
            port.postMessage(questions.map(lookUp));
    } finally {
        port.close();
    }
}
