import seedrandom from 'seedrandom';

/** A repeatable stand-in for Math.random. */
export default function seededRandom(seed) {
    return seedrandom.alea(String(seed));
}
