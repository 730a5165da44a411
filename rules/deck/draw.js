/** Every item that ties for the lowest score. */
export function lowest(items, scoreOf) {
    const scores = items.map(scoreOf);
    const best = Math.min(...scores);
    return items.filter((_item, index) => scores[index] === best);
}

/** One item, with a chance in proportion to its weight. Undefined when there are none. */
export function pickWeighted(items, weightOf, random) {
    let total = 0;
    const runningTotals = items.map((item) => (total += weightOf(item)));
    const mark = random() * total;
    return items.find((_item, index) => mark <= runningTotals[index]);
}
