/** Draws numbers at random, each as often as its weight warrants. It is a binary tree of sums, with weights as leaves. */
export default class Urn {
    #sums = new Float64Array(0);
    #count = 0;

    /** Starts again with the numbers below `count`, in the memory that it already has. */
    refill(count, weightOf) {
        if (this.#sums.length < 2 * count) this.#sums = new Float64Array(4 * count);
        const sums = this.#sums;
        for (let number = 0; number < count; number += 1) sums[count + number] = weightOf(number);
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
            node *= 2;
            // Rounding must never lead into an empty branch.
            if (point >= sums[node] && sums[node + 1] > 0) point -= sums[node++];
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
