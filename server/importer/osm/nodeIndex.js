function joined(groups, column) {
    const values = new Float64Array(groups.reduce((count, { ids }) => count + ids.length, 0));
    let filled = 0;
    for (const group of groups) {
        values.set(group[column], filled);
        filled += group.ids.length;
    }
    return values;
}

/** The `lats` and `lngs` of groups of nodes. `find(id)` gives where its last version lies in them, or -1. */
export function indexNodes(groups) {
    let columns = ['ids', 'lats', 'lngs'].map((column) => joined(groups, column));
    const [listed] = columns;
    if (listed.some((id, at) => at > 0 && id < listed[at - 1])) {
        const order = [...listed.keys()].sort((a, b) => listed[a] - listed[b]);
        columns = columns.map((values) => values.map((_, at) => values[order[at]]));
    }
    const [ids, lats, lngs] = columns;

    function find(id) {
        let [from, to] = [0, ids.length];
        while (from < to) {
            const middle = (from + to) >>> 1;
            if (ids[middle] <= id) from = middle + 1;
            else to = middle;
        }
        return from > 0 && ids[from - 1] === id ? from - 1 : -1;
    }
    return { find, lats, lngs };
}
