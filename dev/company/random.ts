import { createHash } from 'node:crypto';

/** A deterministic random source: equal seeds give equal sequences. */
export class SeededRandom {
  private block = Buffer.alloc(0);
  private offset = 0;
  private blockCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 inclusive to 1 exclusive. */
  getFraction(): number {
    return this.readBytes(4).readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  getUuid(): string {
    const hex = this.readBytes(15).toString('hex');
    return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  private readBytes(byteCount: number): Buffer {
    if (this.offset + byteCount > this.block.length) {
      const hash = createHash('shake128', { outputLength: 65_536 });
      this.block = hash.update(`${this.seed}:${this.blockCount++}`).digest();
      this.offset = 0;
    }
    this.offset += byteCount;
    return this.block.subarray(this.offset - byteCount, this.offset);
  }
}
