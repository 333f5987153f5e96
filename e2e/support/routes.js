// In a `pathPattern`, such as '/events/*', an asterisk matches one segment. The query is ignored.

const OUTAGE = {status: 503, code: 'unavailable', message: 'The server is busy. Try again soon.'};

function createUrlMatcher(pathPattern) {
  const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  return url => pathExpression.test(url.pathname);
}

/** Delays the matching requests. Resolves with a function that releases them. */
export async function holdRequests(page, pathPattern) {
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(createUrlMatcher(pathPattern), route => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers the matching requests with an error. Resolves with a function that removes the stub. */
export async function failRequests(page, pathPattern, {status, ...json} = OUTAGE) {
  const matchesUrl = createUrlMatcher(pathPattern);
  await page.route(matchesUrl, route => route.fulfill({status, json}));
  return () => page.unroute(matchesUrl);
}
