/** Logs only an error's message: the error itself can carry a request, and with it a position. */
export function logFailure(what, error) {
    console.warn(`${what}: ${error?.message ?? error}`);
}
