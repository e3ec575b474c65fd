/** Prefix of every shoot query. Changes to categories and boards invalidate it too. */
export const SHOOTS_QUERY_KEY = ['shoots'] as const;
