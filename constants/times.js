export const REMINDER_HOUR = 19;
export const REMINDER_TIME = `${REMINDER_HOUR}:00`;
