/** Returns methods that call the server as the session `token` and resolve to `{status, body}`. */
export function createApiClient(testContext, token) {
  async function sendRequest(method, url, payload, headers) {
    const response = await testContext.server.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  return {
    get: (url) => sendRequest('GET', url),
    post: (url, payload, headers) => sendRequest('POST', url, payload, headers),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url) => sendRequest('DELETE', url),
  };
}
