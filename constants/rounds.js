export const ROUND_NAMES = { 1: 'Quarter-final', 2: 'Semi-final', 3: 'The final' };
export const FINAL_ROUND = 3;
