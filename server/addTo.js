/** Adds an item to the list that a Map holds under `key`. */
export function addTo(lists, key, item) {
    const list = lists.get(key);
    if (list) list.push(item);
    else lists.set(key, [item]);
}
