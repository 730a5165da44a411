export function wait(ms) {
    return new Promise((resolve) => setTimeout(resolve, ms));
}

/** What `promise` gives, or null if that takes longer than `ms`. */
export function within(ms, promise) {
    return Promise.race([promise, wait(ms).then(() => null)]);
}
