import type { Category, Shoot } from '../../api/generated';
import { getShootStatus } from '../../domain/shoots';

export type ColumnName = 'upcoming' | 'today' | 'done';

/** An absent field matches every shoot. Null matches personal, or uncategorised, shoots. */
export interface ShootFilter {
  boardId?: string | null;
  /** Members of a board each have their own categories, and equal names filter as one. */
  categoryName?: string | null;
}

function matchesFilter(shoot: Shoot, { boardId, categoryName }: ShootFilter): boolean {
  return (
    (boardId === undefined || boardId === shoot.boardId) &&
    (categoryName === undefined || categoryName === (shoot.category?.name ?? null))
  );
}

/** Sorts Upcoming and Today soonest first, and Done, which has the cancelled shoots, latest first. */
export function groupShoots<Item extends Shoot>(
  shoots: Item[],
  filter: ShootFilter,
  now: number,
): Record<ColumnName, Item[]> {
  const columns: Record<ColumnName, Item[]> = { upcoming: [], today: [], done: [] };
  const sortedEntries = shoots
    .filter(shoot => matchesFilter(shoot, filter))
    .map(shoot => ({ shoot, start: Date.parse(shoot.start) }))
    .sort((a, b) => a.start - b.start);
  for (const { shoot } of sortedEntries) {
    const status = getShootStatus(shoot, now);
    columns[status === 'cancelled' ? 'done' : status].push(shoot);
  }
  columns.done.reverse();
  return columns;
}

/** Lists the user's categories, then those that other members gave to shoots on shared boards. */
export function listFilterCategories(ownCategories: Category[], shoots: Shoot[]): Category[] {
  const categoriesByName = new Map(ownCategories.map(category => [category.name, category]));
  for (const { category } of shoots) {
    if (category && !categoriesByName.has(category.name)) {
      categoriesByName.set(category.name, category);
    }
  }
  return [...categoriesByName.values()];
}
