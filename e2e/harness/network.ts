import type { Page, Route } from '@playwright/test';

/** An API path prefix such as `/receipts`, or a pattern for the path. */
type PathMatcher = string | RegExp;
type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  matcher: PathMatcher,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  function matchesUrl({ pathname }: URL): boolean {
    if (!pathname.startsWith('/api/')) {
      return false;
    }
    const apiPath = pathname.slice('/api'.length);
    return typeof matcher === 'string' ? apiPath.startsWith(matcher) : matcher.test(apiPath);
  }

  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Keeps matching requests pending, for loading and submitting states. Returns their release. */
export async function holdRequests(page: Page, matcher: PathMatcher): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await interceptRequests(page, matcher, async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers matching requests with an API error. Returns a function that ends this. */
export function failRequests(
  page: Page,
  matcher: PathMatcher,
  { status = 500, code = 'internal_error' } = {},
): Promise<Restore> {
  return interceptRequests(page, matcher, route =>
    route.fulfill({ status, json: { code, message: 'Injected failure' } }),
  );
}

/**
 * Makes the server unreachable while the phone keeps its connection. Unlike `goOffline`, the
 * page can still be reloaded, which is how a test restarts the app offline.
 */
export function abortRequests(page: Page, matcher: PathMatcher = '/'): Promise<Restore> {
  return interceptRequests(page, matcher, route => route.abort('connectionrefused'));
}

/** Airplane mode. */
export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
