export const figure = (count) => count.toLocaleString('en');

export const counted = (count, noun) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
