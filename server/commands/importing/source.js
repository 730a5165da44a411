import { basename, resolve } from 'node:path';
import { unescape } from 'node:querystring';

const EXTENSION = /(?<=.)(\.osm)?\.pbf$/i;

export const isAddress = (source) => /^https?:\/\//i.test(source);

/** A source as it may be printed. */
export const withoutPassword = (source) => source.replace(/^(\w+:\/\/)[^/]*@/, '$1***@');

function addressOf(typed) {
    const url = URL.canParse(typed) && new URL(typed);
    if (!url || !isAddress(url.href)) throw new Error(`${withoutPassword(typed)} is not an http or https address.`);
    // Many extracts can come from one "/download?id=", so an address that names no file is itself the name.
    const file = unescape(basename(url.pathname));
    return { source: url.href, file: EXTENSION.test(file) ? file : url.host + url.pathname + url.search };
}

/** A typed FILE or URL as its `source`, in full, and the `name` of its region. */
export function extractAt(typed) {
    const hasScheme = /^\s*\w\w+:\/\//.test(typed);
    const { source, file } = hasScheme ? addressOf(typed.trim()) : { source: resolve(typed), file: basename(typed) };
    return { source, name: file.replace(EXTENSION, '') };
}
