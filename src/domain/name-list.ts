/** Joins names as in "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
}
