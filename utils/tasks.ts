/** Long work in short steps. Each step yields the finished fraction, between 0 and 1. */
export type Task<Result> = Generator<number, Result, void>;

/** About one frame of work if a step reads or writes one event. */
const STEPS_PER_TURN = 50;

/** Lets pending touches and renders run. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

export function runTaskSync<Result>(task: Task<Result>): Result {
    let step = task.next();
    while (!step.done) step = task.next();
    return step.value;
}

/** Runs `task` without blocking the interface. An error thrown by `onProgress` stops it. */
export async function runTask<Result>(task: Task<Result>, onProgress?: (progress: number) => void): Promise<Result> {
    for (let stepCount = 1; ; stepCount++) {
        const step = task.next();
        if (step.done) return step.value;
        if (stepCount % STEPS_PER_TURN === 0) {
            await yieldToEventLoop();
            onProgress?.(step.value);
        }
    }
}

/** Calls `processBatch` with consecutive slices of `items`, and lets the interface run between them. */
export async function processInBatches<Item>(
    items: Item[],
    processBatch: (batch: Item[]) => Promise<void>,
    onProgress?: (progress: number) => void,
): Promise<void> {
    for (let offset = 0; offset < items.length; offset += STEPS_PER_TURN) {
        if (offset > 0) await yieldToEventLoop();
        const batch = items.slice(offset, offset + STEPS_PER_TURN);
        await processBatch(batch);
        onProgress?.((offset + batch.length) / items.length);
    }
}
