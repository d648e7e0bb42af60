/** `send` returns any reply. The verb methods return the body, and throw unless the status is 2xx. */
export function createApiClient(apiUrl: string, getAccessToken?: () => string | Promise<string>) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(getAccessToken && { authorization: `Bearer ${await getAccessToken()}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  async function sendOrThrow(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} returned ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }

  return {
    send,
    get: (path: string) => sendOrThrow('GET', path),
    post: (path: string, body: unknown = {}) => sendOrThrow('POST', path, body),
    patch: (path: string, body: unknown) => sendOrThrow('PATCH', path, body),
    delete: (path: string) => sendOrThrow('DELETE', path),
    /** Returns the items of every page. */
    async listAll(path: string, pageSize = 200) {
      const items = [];
      let cursor = '';
      do {
        const separator = path.includes('?') ? '&' : '?';
        const page = await sendOrThrow('GET', `${path}${separator}limit=${pageSize}&cursor=${cursor}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
