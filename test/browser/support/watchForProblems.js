// Notices that libraries log about themselves in a browser.
const LIBRARY_NOTICES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

/** Collects console errors, warnings and outside requests. Returns a function that lists them. */
export function watchForProblems({ page, allowedProblems }, baseUrl) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  page.context().on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    const isOutside = protocol.startsWith('http') && origin !== new URL(baseUrl).origin;
    if (isOutside) problems.push(`Outside request: ${href}`);
  });

  const isAllowed = (problem) =>
    [...LIBRARY_NOTICES, ...allowedProblems].some((pattern) => pattern.test(problem));
  return () => problems.filter((problem) => !isAllowed(problem));
}
