export const CATEGORY_IDS = ['feed_me', 'get_weird', 'touch_grass', 'big_brain', 'night_moves', 'date_night'];

export const NIGHT_OPENS_HOUR = 16;
export const NIGHT_CLOSES_HOUR = 4;

export function isCategoryLocked(category, { hour }) {
    return category === 'night_moves' && hour >= NIGHT_CLOSES_HOUR && hour < NIGHT_OPENS_HOUR;
}
