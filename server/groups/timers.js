/** Whole milliseconds since a reading of `performance.now()`. */
export const msSince = (reading) => Math.round(performance.now() - reading);

/** Timeouts by name. Setting a name again replaces its timeout. */
export class Timers {
    #running = new Map();

    has(name) {
        return this.#running.has(name);
    }

    set(name, delayMs, action) {
        this.clear(name);
        const fire = () => {
            this.#running.delete(name);
            action?.();
        };
        this.#running.set(name, setTimeout(fire, delayMs));
    }

    clear(name) {
        clearTimeout(this.#running.get(name));
        this.#running.delete(name);
    }

    clearAll() {
        for (const name of this.#running.keys()) this.clear(name);
    }
}
