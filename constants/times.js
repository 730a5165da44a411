export const REMINDER_TIME = '19:00';
