import { hoursBehindGate } from '../../hours/behindGate.js';
import { matcherFor, withTags } from './selectors.js';

export const isFree = matcherFor(['fee=no|free|donation|0']);

const charges = (gate) => (gate.fee || gate.charge) && !isFree(gate);
const shuts = ({ opening_hours: hours }) => hours && hours.trim() !== '24/7';

/** A place's tags, with the fee and within the hours of any of the `areas` around it that have a gate. */
export function behindGates(tags, kind, areas) {
    const gates = areas.filter(({ role }) => role.id === 'gated').map((gate) => gate.readTags());
    if (gates.length === 0) return tags;
    // A museum's café or shop mostly lies before the ticket desk, and may keep hours of its own.
    const passed = gates.filter(({ building }) => !(building && (kind.isVenue || kind.isShop)));
    const { fee, charge } = passed.find(charges) ?? tags;
    const hours = (tags.opening_hours ? passed : gates)
        .filter(shuts)
        .reduce((own, gate) => hoursBehindGate(own, gate.opening_hours), tags.opening_hours);
    return withTags(tags, { fee, charge, opening_hours: hours });
}
