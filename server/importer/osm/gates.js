import { matcherFor, withTags } from './selectors.js';

export const isFree = matcherFor(['fee=no|free|donation|0']);

const charges = (gate) => (gate.fee || gate.charge) && !isFree(gate);
const shuts = ({ opening_hours: hours }) => hours && hours.trim() !== '24/7';

/** A place's `tags` with the fee of any of the `areas` around it that have a gate, and the `gateHours` that bind it. */
export function behindGates(tags, kind, areas) {
    const gates = areas.filter(({ role }) => role.id === 'gated').map((gate) => gate.readTags());
    if (gates.length === 0) return undefined;
    // A museum's café or shop mostly lies before the ticket desk, and may keep hours of its own.
    const passed = gates.filter(({ building }) => !(building && (kind.isVenue || kind.isShop)));
    const { fee, charge } = passed.find(charges) ?? tags;
    const gateHours = (tags.opening_hours ? passed : gates).filter(shuts).map((gate) => gate.opening_hours);
    return { tags: withTags(tags, { fee, charge }), gateHours };
}
