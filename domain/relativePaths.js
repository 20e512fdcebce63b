const FORBIDDEN_CHARACTERS = /[\\\u0000-\u001f]/;
const URI_SCHEME_OR_DRIVE = /^[a-z][a-z0-9+.-]*:/i;

/** Returns true if `path` cannot leave the directory that it is resolved against. */
export function isContainedPath(path) {
  return (
    !FORBIDDEN_CHARACTERS.test(path) &&
    !URI_SCHEME_OR_DRIVE.test(path) &&
    path.split('/').every((segment) => segment !== '' && segment !== '..')
  );
}

export function requireContainedPath(path) {
  if (!isContainedPath(path)) throw new Error(`Path "${path}" leaves the private directory`);
  return path;
}
