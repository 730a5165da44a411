export const HIDE_REASONS = ['closed', 'hours', 'spot', 'card', 'taste'];

/** Every id that a place is known by. An import can serve a twin in its place, under another `providerId`. */
export function idsOf({ providerId, formerIds }) {
    return [providerId, ...(formerIds ?? [])];
}

export function isHidden(place, hiddenIds) {
    return idsOf(place).some((id) => hiddenIds.includes(id));
}
