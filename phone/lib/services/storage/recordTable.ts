import { records } from './records';

/** Keeps a shard far under Android's 2 MB a row, even where each record holds the longest path. */
const ROWS_PER_SHARD = 128;

interface Shard<Row> {
    key: string;
    rows: Map<string, Row>;
}

/** Any number of records by id, held in memory. A change is stored at once, and rewrites only its own shard. */
export class RecordTable<Row> {
    readonly #key: string;
    readonly #shardOf = new Map<string, Shard<Row>>();
    readonly #withRoom = new Set<Shard<Row>>();
    readonly #changed = new Set<Shard<Row>>();
    #nextShardNumber = 0;
    #lastWrite: Promise<void> = Promise.resolve();
    #nextWrite: Promise<void> | undefined;

    private constructor(key: string) {
        this.#key = key;
    }

    /** The table owns every stored row under `key`. */
    static async open<Row>(key: string): Promise<RecordTable<Row>> {
        const table = new RecordTable<Row>(key);
        const shardKeys = await records.keysUnder(key);
        const contents = await Promise.all(shardKeys.map((shardKey) => records.read<[string, Row][]>(shardKey)));
        shardKeys.forEach((shardKey, index) => table.#adopt({ key: shardKey, rows: new Map(contents[index]) }));
        return table;
    }

    get(id: string): Row | undefined {
        return this.#shardOf.get(id)?.rows.get(id);
    }

    /** In no particular order. */
    entries(): [id: string, row: Row][] {
        return Array.from(this.#shardOf, ([id, shard]) => [id, shard.rows.get(id) as Row]);
    }

    values(): Row[] {
        return this.entries().map(([, row]) => row);
    }

    set(id: string, row: Row): void {
        const shard = this.#shardOf.get(id) ?? this.#shardWithRoom();
        shard.rows.set(id, row);
        this.#shardOf.set(id, shard);
        if (shard.rows.size >= ROWS_PER_SHARD) this.#withRoom.delete(shard);
        this.#noteChanged(shard);
    }

    delete(id: string): void {
        const shard = this.#shardOf.get(id);
        if (!shard) return;
        shard.rows.delete(id);
        this.#shardOf.delete(id);
        this.#withRoom.add(shard);
        this.#noteChanged(shard);
    }

    /** Resolves once every change so far is stored. What a failed write held goes with the next one. */
    saved(): Promise<void> {
        if (!this.#nextWrite) {
            this.#nextWrite = this.#lastWrite.then(() => this.#write());
            this.#lastWrite = this.#nextWrite.catch(() => undefined);
        }
        return this.#nextWrite;
    }

    #adopt(shard: Shard<Row>): Shard<Row> {
        for (const id of shard.rows.keys()) this.#shardOf.set(id, shard);
        if (shard.rows.size < ROWS_PER_SHARD) this.#withRoom.add(shard);
        this.#nextShardNumber = Math.max(this.#nextShardNumber, Number(shard.key.slice(this.#key.length + 1)) + 1);
        return shard;
    }

    #shardWithRoom(): Shard<Row> {
        const [shard] = this.#withRoom;
        return shard ?? this.#adopt({ key: `${this.#key}/${this.#nextShardNumber}`, rows: new Map() });
    }

    #noteChanged(shard: Shard<Row>): void {
        this.#changed.add(shard);
        void this.saved();
    }

    async #write(): Promise<void> {
        const shards = [...this.#changed];
        this.#changed.clear();
        this.#nextWrite = undefined;
        const filled = shards.filter(({ rows }) => rows.size > 0).map(({ key, rows }) => [key, [...rows]] as const);
        const emptied = shards.filter(({ rows }) => rows.size === 0).map(({ key }) => key);
        try {
            if (filled.length > 0) await records.write(Object.fromEntries(filled));
            await records.remove(emptied);
        } catch (error) {
            for (const shard of shards) this.#changed.add(shard);
            throw error;
        }
    }
}
