const KEY = 'device:token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function wipeToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
