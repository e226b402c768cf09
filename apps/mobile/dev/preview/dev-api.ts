export const API_URL = `${window.location.origin}/api`;
export const DEMO_PASSWORD = 'logbook-demo';

/** Calls the development server directly, outside the airplane mode of any phone. */
export async function fetchJson<Body>(method: string, path: string, body?: object): Promise<Body> {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${await response.text()}`);
  return (await response.json()) as Body;
}
