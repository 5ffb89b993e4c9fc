import { refuse } from '../domain/refusal';

export interface WebDavLogin {
  url: string;
  user: string;
  password: string;
}

/** The login with its address in one spelling. Throws `Refused`. */
export function checkLogin({ url, user, password }: WebDavLogin): WebDavLogin {
  let address: URL;
  try {
    address = new URL(url.includes('://') ? url.trim() : `https://${url.trim()}`);
  } catch {
    refuse('Enter the address of your WebDAV folder', 'url');
  }
  const loopback = ['localhost', '127.0.0.1', '[::1]'].includes(address.hostname);
  if (address.protocol !== 'https:' && !(loopback && address.protocol === 'http:'))
    refuse('The address must start with https://, so that your password is not sent in the open', 'url');
  if (!user.trim()) refuse('Enter your user name', 'user');
  return { url: address.origin + address.pathname.replace(/\/*$/, '/'), user: user.trim(), password };
}
