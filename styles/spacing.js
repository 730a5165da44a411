export const space = { hair: 4, tight: 8, gap: 12, inset: 16, side: 20, hero: 24 };
export const radius = { row: 12, button: 16, tile: 20, hero: 24, round: 999 };
export const TOUCH_SIZE = 48;
