/** A map from a key to a set of values. A key is removed together with its last value. */
export class MultiMap<Value> {
  readonly #valuesByKey = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    this.#valuesByKey.set(key, (this.#valuesByKey.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: string, value: Value): void {
    const values = this.#valuesByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.#valuesByKey.delete(key);
  }

  has(key: string): boolean {
    return this.#valuesByKey.has(key);
  }

  get(key: string): Value[] {
    return [...(this.#valuesByKey.get(key) ?? [])];
  }
}
