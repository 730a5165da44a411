import { fileURLToPath } from 'node:url';
import envSchema from 'env-schema';
import { CODE_ALPHABET } from '../rules/group.js';

// Each description finishes the sentence "NAME must be …".
const SETTINGS = {
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 4000, description: 'a free port, 0 to 65535' },
    HOST: { type: 'string', default: '127.0.0.1', description: 'an address of this machine' },
    PLACES_DIR: {
        type: 'string',
        default: fileURLToPath(new URL('data/imported', import.meta.url)),
        description: 'a folder of imported places',
    },
    RATE_LIMIT_PER_MINUTE: { type: 'integer', minimum: 1, default: 1200, description: 'a whole number, 1 or more' },
    TRUST_PROXY: { type: 'string', description: "the proxy's addresses or CIDR ranges, separated by commas" },
    CODE_FIRST_CHARACTERS: {
        type: 'string',
        pattern: `^[${CODE_ALPHABET}]+$`,
        default: CODE_ALPHABET,
        description: `a run of characters from ${CODE_ALPHABET}`,
    },
    APPLE_ROOT_CERTIFICATE: { type: 'string', description: "the path of Apple's root certificate" },
    APPLE_ALLOW_SANDBOX: { type: 'boolean', default: false, description: 'true or false' },
    PLAY_PUBLIC_KEY: { type: 'string', description: 'the Base64 RSA public key from the Play Console' },
};

export class SettingError extends Error {
    constructor(names, cause) {
        const lines = names.map((name) => `${name} must be ${SETTINGS[name].description}.`);
        super([...lines, ...(cause ? [cause.message] : [])].join('\n'), { cause });
    }
}

/** The checked settings, under their environment names. A blank value counts as not set. */
export function readSettings(env) {
    const given = Object.keys(SETTINGS).map((name) => [name, String(env[name] ?? '').trim()]);
    const data = Object.fromEntries(given.filter(([, value]) => value !== ''));
    try {
        return envSchema({ schema: { type: 'object', properties: SETTINGS }, data, env: false });
    } catch (error) {
        const names = error.errors.map(({ instancePath, params }) => params.missingProperty ?? instancePath.slice(1));
        throw new SettingError([...new Set(names)]);
    }
}

/** Some values can be judged only by using them. A failure of `attempt` is then reported under the setting's name. */
export async function blameSetting(name, attempt) {
    try {
        return await attempt();
    } catch (error) {
        throw new SettingError([name], error);
    }
}
