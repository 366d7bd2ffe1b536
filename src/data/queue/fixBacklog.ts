import { MAX_FIX_BATCH_SIZE, type FixInput } from '@core/fixes/fix';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '../storage/jsonStorage';
import type { ReadonlyStore } from '../subscriptions';

const CHUNK_SIZE = 100;
const KEY_PREFIX = 'queue/fixes/';

export interface FixBatch {
  planId: string;
  fixes: FixInput[];
}

interface Chunk extends FixBatch {
  sequence: number;
}

/** The unsent fixes, stored in chunks so that an append rewrites at most one chunk. */
export interface FixBacklog {
  fixCount: ReadonlyStore<number>;
  loadFixes(): Promise<void>;
  appendFix(planId: string, fix: FixInput): Promise<void>;
  /** Returns the oldest fixes of the first plan that is not in `blockedPlanIds`. */
  peekBatch(blockedPlanIds: string[]): Promise<FixBatch | undefined>;
  removeBatch(batch: FixBatch): Promise<void>;
}

export function createFixBacklog(storage: JsonStorage): FixBacklog {
  const fixCount = createStore(() => 0);
  const mutex = new Mutex();
  let loadedChunks: Chunk[] | undefined;

  async function readChunks(): Promise<Chunk[]> {
    const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const values = await Promise.all(keys.map((key) => storage.readValue<Chunk>(key)));
    const chunks = values.filter((chunk) => chunk !== null);
    fixCount.setState(chunks.reduce((count, { fixes }) => count + fixes.length, 0));
    return chunks.sort((first, second) => first.sequence - second.sequence);
  }

  function runWithChunks<Result>(
    operation: (chunks: Chunk[]) => Result | Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => operation((loadedChunks ??= await readChunks())));
  }

  /** Writes before it changes `chunk`, so that memory never holds a state that storage lacks. */
  async function replaceFixes(chunk: Chunk, fixes: FixInput[]): Promise<void> {
    const key = KEY_PREFIX + chunk.sequence;
    await (fixes.length > 0
      ? storage.writeValue(key, { ...chunk, fixes })
      : storage.removeValue(key));
    const countChange = fixes.length - chunk.fixes.length;
    chunk.fixes = fixes;
    fixCount.setState((count) => count + countChange);
  }

  return {
    fixCount,

    loadFixes: () => runWithChunks(() => {}),

    appendFix: (planId, fix) =>
      runWithChunks(async (chunks) => {
        const lastChunk = chunks.at(-1);
        if (lastChunk?.planId === planId && lastChunk.fixes.length < CHUNK_SIZE) {
          return replaceFixes(lastChunk, [...lastChunk.fixes, fix]);
        }
        const chunk = { sequence: (lastChunk?.sequence ?? 0) + 1, planId, fixes: [] };
        await replaceFixes(chunk, [fix]);
        chunks.push(chunk);
      }),

    peekBatch: (blockedPlanIds) =>
      runWithChunks((chunks) => {
        const planId = chunks.find((chunk) => !blockedPlanIds.includes(chunk.planId))?.planId;
        if (planId === undefined) return undefined;
        const batchChunks = chunks
          .filter((chunk) => chunk.planId === planId)
          .slice(0, MAX_FIX_BATCH_SIZE / CHUNK_SIZE);
        return { planId, fixes: batchChunks.flatMap(({ fixes }) => fixes) };
      }),

    removeBatch: (batch) =>
      runWithChunks(async (chunks) => {
        const sentFixes = new Set<FixInput | undefined>(batch.fixes);
        for (const chunk of chunks.filter(({ fixes }) => sentFixes.has(fixes[0]))) {
          // A chunk keeps the fixes that were appended during the upload.
          await replaceFixes(
            chunk,
            chunk.fixes.filter((fix) => !sentFixes.has(fix)),
          );
          if (chunk.fixes.length === 0) chunks.splice(chunks.indexOf(chunk), 1);
        }
      }),
  };
}
