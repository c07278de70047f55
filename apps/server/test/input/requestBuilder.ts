/** Has the methods of `createApiClient`, but each returns its request instead of sending it. */
export function createRequestBuilder({ token } = {}) {
  function buildRequest(method, url, payload, headers) {
    const authorization = token && { authorization: `Bearer ${token}` };
    return { method, url, payload, headers: { ...authorization, ...headers } };
  }

  return {
    get: (url) => buildRequest('GET', url),
    post: (url, payload, headers) => buildRequest('POST', url, payload, headers),
    patch: (url, payload) => buildRequest('PATCH', url, payload),
    delete: (url) => buildRequest('DELETE', url),
  };
}

/**
 * Returns a `{route, createRequest}` for each entry of `requestsByRoute`. Every call of
 * `createRequest` gets new records from `createRecords`, whose `caller` sends the request.
 */
export function defineRequests(createRecords, requestsByRoute) {
  return Object.entries(requestsByRoute).map(([route, buildRequest]) => ({
    route,
    async createRequest(testContext) {
      const records = await createRecords(testContext);
      return buildRequest(createRequestBuilder(records.caller), records, testContext);
    },
  }));
}

export function setHeaders(request, headers) {
  return { ...request, headers: { ...request.headers, ...headers } };
}
