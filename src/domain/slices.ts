/** Told how much of a job is done, from 0 to 1. */
export type Progress = (fraction: number) => void;

/** The progress of one of a job's equal stages. */
export const stageOf =
  (onProgress: Progress | undefined, stage: number, stages: number): Progress =>
  (fraction) =>
    onProgress?.((stage + fraction) / stages);

/** Lets the screen draw and answer taps. */
export const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/** Visits every item, pausing after each `size` of them. */
export async function inSlices<T>(
  items: readonly T[],
  size: number,
  visit: (item: T) => void,
  onProgress?: Progress,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await pause();
    onProgress?.(start / items.length);
    for (const item of items.slice(start, start + size)) visit(item);
  }
}
