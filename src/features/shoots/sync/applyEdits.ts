import type { Category, Shoot, ShootAuthor } from '../../../api/generated';
import type { NewShootFields, QueuedEdit, ShootChanges } from './editQueue';

/** A shoot with this phone's unsynced edits applied. */
export interface LocalShoot extends Shoot {
  /** Absent when the server has every edit. */
  syncState?: 'waiting' | 'refused';
}

interface EditContext {
  author: ShootAuthor;
  categories: Category[];
}

const NO_SCORE = {
  lastScore: null,
  precipProb: null,
  warnings: [],
  trend: undefined,
  forecastFetchedAt: null,
} satisfies Partial<Shoot>;

function buildDefaultShoot(edit: QueuedEdit, fields: NewShootFields, ownerId: string): Shoot {
  return {
    ...NO_SCORE,
    id: edit.shootId,
    ownerId,
    title: fields.title,
    location: fields.location,
    start: fields.start,
    end: fields.end,
    boardId: null,
    categoryId: null,
    locationId: null,
    savedAsDone: false,
    notes: '',
    status: 'upcoming',
    notifyPreShoot: true,
    notifyScoreChange: true,
    canEdit: true,
    updatedAt: edit.editedAt,
  };
}

export function applyChanges(shoot: Shoot, changes: ShootChanges, categories: Category[]): Shoot {
  const { cancelled, shootType, ...plainFields } = changes;
  const isScoreOutdated = changes.start || changes.location || shootType !== undefined;
  const result: Shoot = { ...shoot, ...plainFields, ...(isScoreOutdated ? NO_SCORE : {}) };
  if (cancelled !== undefined) {
    result.status = cancelled ? 'cancelled' : 'upcoming';
  }
  if (shootType !== undefined) {
    result.shootType = shootType ?? undefined;
  }
  if (changes.categoryId !== undefined) {
    result.category = categories.find(category => category.id === changes.categoryId);
  }
  return result;
}

/** False for an edit of only the notification toggles, which are the member's own. */
function isSharedEdit(edit: QueuedEdit): boolean {
  return (
    edit.kind !== 'update' || Object.keys(edit.fields).some(name => !name.startsWith('notify'))
  );
}

/** Applies `queue` to the server's shoots. A shoot without edits keeps its object identity. */
export function applyEdits(
  serverShoots: Shoot[],
  queue: QueuedEdit[],
  { author, categories }: EditContext,
): LocalShoot[] {
  const shootsById = new Map<string, LocalShoot>(serverShoots.map(shoot => [shoot.id, shoot]));
  for (const edit of queue) {
    if (edit.kind === 'create' && !shootsById.has(edit.shootId)) {
      shootsById.set(edit.shootId, buildDefaultShoot(edit, edit.fields, author.id));
    }
    if (edit.kind === 'delete' && !edit.refusal) {
      shootsById.delete(edit.shootId);
    }
    const shoot = shootsById.get(edit.shootId);
    if (shoot) {
      shootsById.set(edit.shootId, {
        ...(edit.kind === 'delete' ? shoot : applyChanges(shoot, edit.fields, categories)),
        ...(isSharedEdit(edit) && { updatedAt: edit.editedAt, updatedBy: author }),
        syncState: edit.refusal ? 'refused' : (shoot.syncState ?? 'waiting'),
      });
    }
  }
  return [...shootsById.values()];
}
