/** A list that gains the query of each /places request that the player's app makes from now on. */
export default function recordSearches(player) {
    const searches = [];
    player.page.on('request', (request) => {
        const url = new URL(request.url());
        if (url.pathname === '/places') searches.push(Object.fromEntries(url.searchParams));
    });
    return searches;
}
