import type { Context } from './context';
import { notFound } from './lookup';
import { findLocked } from './reading';
import type { Properties } from './types';

function rowFor({ tables, random }: Context, path: string, values: Properties) {
  return { path, id: tables.properties.get(path)?.id ?? random.uuid(), values };
}

/** Changes the table only: the caller saves it. */
export function setProperties(context: Context, path: string, values: Properties): void {
  if (Object.keys(values).length === 0) context.tables.properties.delete(path);
  else context.tables.properties.set(rowFor(context, path, values));
}

export function updateProperties(
  context: Context,
  path: string,
  change: (current: Properties) => Properties,
): Promise<void> {
  const table = context.tables.properties;
  return context.lock.runExclusive(async () => {
    const { entry } = await findLocked(context, path);
    if (!entry) throw notFound(path);
    const values = change(table.get(entry.path)?.values ?? {});
    if (Object.keys(values).length > 0) return table.commit(rowFor(context, entry.path, values));
    table.delete(entry.path);
    await table.save();
  });
}
