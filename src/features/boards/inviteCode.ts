import { z } from 'zod';

const INVITE_LINK_PREFIX = 'sunslate://join/';

/** Accepts a code in any case and with separators, an invite link, or a whole pasted invitation. */
function extractInviteCode(text: string): string {
  const linkedCode = /sunslate:\/\/join\/([\w-]+)/i.exec(text)?.[1];
  return (linkedCode ?? text).replace(/[^a-z0-9]/gi, '').toUpperCase();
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
      `Or open Shared boards in the app and enter the code ${formatInviteCode(inviteCode)}.`,
    ].join('\n\n'),
  };
}
