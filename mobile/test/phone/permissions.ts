import { phone } from './state';

type Name = keyof typeof phone.allows;

export async function readPermission(name: Name) {
  const asked = phone.prompts.includes(name);
  const granted = asked && phone.allows[name];
  const status = granted ? 'granted' : asked ? 'denied' : 'undetermined';
  return { status, granted, canAskAgain: granted || !asked, expires: 'never' };
}

/** The system asks the member only once. */
export function askPermission(name: Name) {
  if (!phone.prompts.includes(name)) phone.prompts.push(name);
  return readPermission(name);
}
