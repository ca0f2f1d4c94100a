/** Random numbers that depend on the seed alone, so that any part of the world can be worked out without the rest. */
export class SeededRandom {
    private state = 0x811c9dc5;

    constructor(...seed: (string | number)[]) {
        const text = seed.join('/');
        for (let at = 0; at < text.length; at++) this.state = Math.imul(this.state ^ text.charCodeAt(at), 0x01000193);
    }

    /** Gives the numbers that this one would give next. */
    copy(): SeededRandom {
        return Object.assign(new SeededRandom(), this);
    }

    /** From 0 up to 1, by the Mulberry32 generator. */
    fraction(): number {
        this.state = (this.state + 0x6d2b79f5) | 0;
        let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    }

    between(low: number, high: number): number {
        return low + this.fraction() * (high - low);
    }

    below(count: number): number {
        return Math.floor(this.fraction() * count);
    }

    chance(probability: number): boolean {
        return this.fraction() < probability;
    }

    pick<Item>(items: readonly Item[]): Item {
        return items[this.below(items.length)];
    }

    shuffled<Item>(items: readonly Item[]): Item[] {
        const rest = [...items];
        return items.map(() => rest.splice(this.below(rest.length), 1)[0]);
    }

    /** How many of so many tries succeed. */
    successes(tries: number, probability: number): number {
        let count = 0;
        for (let made = 0; made < tries; made++) if (this.chance(probability)) count++;
        return count;
    }

    /** How many times something happens that does so `mean` times on average: a Poisson draw. */
    events(mean: number): number {
        const limit = Math.exp(-mean);
        let count = 0;
        for (let product = this.fraction(); product > limit; product *= this.fraction()) count++;
        return count;
    }
}
