/** Draws numbers at random, each as often as its weight warrants. It is a binary tree of sums, with weights as leaves. */
export default class Urn {
    #sums = new Float64Array(0);
    #count = 0;

    /** Starts again with the indexes of these weights, in the memory that it already has. */
    refill(weights) {
        const count = weights.length;
        if (this.#sums.length < 2 * count) this.#sums = new Float64Array(4 * count);
        const sums = this.#sums;
        sums.set(weights, count);
        for (let node = count - 1; node > 0; node -= 1) sums[node] = sums[2 * node] + sums[2 * node + 1];
        this.#count = count;
    }

    get isEmpty() {
        return this.#sums[1] === 0;
    }

    /** The number stays in the urn. */
    draw(random) {
        const sums = this.#sums;
        let point = random() * sums[1];
        let node = 1;
        while (node < this.#count) {
            // Arithmetic, since a processor cannot predict this turn. Rounding must never lead into an empty branch.
            const right = Number(point >= sums[2 * node]) & Number(sums[2 * node + 1] > 0);
            point -= right * sums[2 * node];
            node = 2 * node + right;
        }
        return node - this.#count;
    }

    remove(number) {
        const sums = this.#sums;
        sums[this.#count + number] = 0;
        for (let node = (this.#count + number) >> 1; node > 0; node >>= 1)
            sums[node] = sums[2 * node] + sums[2 * node + 1];
    }
}
