const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function keyBeside(letter, random) {
    const row = KEYBOARD.find((keys) => keys.includes(letter));
    const at = row.indexOf(letter);
    const neighbours = [row[at - 1], row[at + 1]].filter(Boolean);
    return neighbours[Math.floor(random() * neighbours.length)];
}

/** Each gives what is typed in place of two letters. */
const SLIPS = {
    dropped: (_, second) => second,
    doubled: (first, second) => first + second + second,
    swapped: (first, second) => second + first,
    missed: (first, second, random) => first + keyBeside(second, random),
    stray: (first, second, random) => first + keyBeside(first, random) + second,
};

/** A name with one slip of the thumb somewhere in it, of any kind unless one is given. */
export function mistype(name, random, slip) {
    const text = name.toLowerCase();
    const pick = (list) => list[Math.floor(random() * list.length)];
    const { index } = pick([...text.matchAll(/([a-z])(?=[a-z])(?!\1)/g)]);
    const typed = (slip ?? pick(Object.values(SLIPS)))(text[index], text[index + 1], random);
    return text.slice(0, index) + typed + text.slice(index + 2);
}

/** The towns of at least so many people, of those whose name has five letters or more and no accents. */
export function largeTowns(towns, population) {
    const large = [];
    while (towns.pointAt(large.length).population >= population) large.push(towns.townAt(large.length));
    return large.filter(({ name }) => /^[a-z]{3}[a-z ]{2,}$/i.test(name));
}
