import {waitFor} from '@testing-library/react-native';

/** Resolves with the body of the request to `route` at `requestIndex`, once it has arrived. */
export function waitForRequestBody(server, route, requestIndex = 0) {
  return waitFor(() => {
    const requests = server.getRequests(route);
    expect(requests.length).toBeGreaterThan(requestIndex);
    return requests[requestIndex].body;
  });
}
