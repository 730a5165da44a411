import { NIGHT_OPENS_HOUR } from '../rules/categories.js';

export const NIGHT_UNLOCK_TIME = `${NIGHT_OPENS_HOUR - 12} PM`;
export const REMINDER_TIME = '19:00';
