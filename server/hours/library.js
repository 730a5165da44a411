// opening_hours takes a tenth of a second to load, so only imports and the calendar's thread use this file.
import { Script, createContext } from 'node:vm';
import OpeningHours from 'opening_hours';

// It refuses "PH" without a country, and prints a complaint for one whose holidays it lacks.
const ANYWHERE = { address: { country_code: 'us' } };

// A few typos, such as "24/7::2027", send the library into an endless loop. Only a script's timeout can break one.
const PATIENCE_MS = 2000;
const sandbox = createContext({});
const runJob = new Script('job()');

/** What `ask` makes of the library's reading of `text`, or null when the library refuses it. */
export function askLibrary(text, ask) {
    try {
        sandbox.job = () => ask(new OpeningHours(text, ANYWHERE));
        return runJob.runInContext(sandbox, { timeout: PATIENCE_MS });
    } catch {
        return null;
    }
}
