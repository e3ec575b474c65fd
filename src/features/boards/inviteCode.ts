import { z } from 'zod';

const INVITE_LINK_PREFIX = 'sunslate://join/';

/** Returns the code of the first invite link in `text`. */
export function findLinkedInviteCode(text: string): string | undefined {
  return /sunslate:\/\/join\/([\w-]+)/i.exec(text)?.[1];
}

/** Accepts a code in any case and with separators, an invite link, or a whole pasted invitation. */
function extractInviteCode(text: string): string {
  return (findLinkedInviteCode(text) ?? text).replace(/[^a-z0-9]/gi, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(extractInviteCode)
  .length(8, 'An invite code has 8 letters and digits.');

/** "K7QM-2XPD". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function buildInvitation(boardName: string, inviteCode: string) {
  const title = `Join “${boardName}” on Sunslate`;
  return {
    title,
    message: [
      `${title}: ${INVITE_LINK_PREFIX}${inviteCode}`,
      `Or open Shared Boards in the app and enter the code ${formatInviteCode(inviteCode)}.`,
    ].join('\n\n'),
  };
}
