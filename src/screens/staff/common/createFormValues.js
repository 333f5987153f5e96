/** Returns the fields of `defaults`, each with its value in `source` unless that is null or absent. */
export function createFormValues(defaults, source) {
  return Object.fromEntries(
    Object.entries(defaults).map(([name, defaultValue]) => [name, source?.[name] ?? defaultValue]),
  );
}
