const CODE_LENGTH = 8;
const CODE_IN_LINK = /\/(?:join|add)\/([\w-]+)/;

/** "AB3D-9XK2" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** Returns the club or friend code in a typed code, a pasted link or a whole pasted invitation, or null. */
export function parseInviteCode(text: string): string | null {
  const code = (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(/[^a-z\d]/gi, '').toUpperCase();
  return code.length === CODE_LENGTH ? code : null;
}
