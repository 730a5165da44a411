/**
 * The only way that a failure reaches the log. An error's message and fields can quote what a player sent, so only
 * its class, code and stack frames are written. `where` is a fixed label or a route pattern, never a URL.
 */
export function logFailure(where, error) {
    const { name, code, message, stack = '' } = Object(error);
    const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
    console.error([`${where} failed with ${name}${code ? ` (${code})` : ''}`, ...frames].join('\n'));
}
