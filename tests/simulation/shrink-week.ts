import type { Week } from './week-arbitrary';

type Predicate<Value> = (value: Value) => Promise<boolean>;

/** Delta debugging: removes ever smaller ranges of `items` while the failure remains. */
async function shrinkArray<Item>(items: Item[], isFailing: Predicate<Item[]>): Promise<Item[]> {
  let shrunk = items;
  for (let size = Math.ceil(items.length / 2); size >= 1; size = Math.floor(size / 2)) {
    for (let end = shrunk.length; end > 0; end -= size) {
      const candidate = [...shrunk.slice(0, Math.max(0, end - size)), ...shrunk.slice(end)];
      if (await isFailing(candidate)) shrunk = candidate;
    }
  }
  return shrunk.length < items.length ? shrinkArray(shrunk, isFailing) : shrunk;
}

/** Removes the steps, initial edits and kills that the failure of `week` does not need. */
export async function shrinkWeek(week: Week, isFailing: Predicate<Week>): Promise<Week> {
  let steps = await shrinkArray(week.steps, (items) => isFailing({ ...week, steps: items }));
  for (const [index, step] of steps.entries()) {
    const candidate = steps.with(index, { ...step, kill: null });
    if (step.kill !== null && (await isFailing({ ...week, steps: candidate }))) steps = candidate;
  }
  const initialEdits = await shrinkArray(week.initialEdits, (items) =>
    isFailing({ ...week, steps, initialEdits: items }),
  );
  const shrunk = { ...week, steps, initialEdits };
  return initialEdits.length < week.initialEdits.length ? shrinkWeek(shrunk, isFailing) : shrunk;
}
