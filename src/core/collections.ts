/** Returns `elements[index]`. Throws a RangeError if `index` is out of bounds. */
export function getElementAt<T>(elements: readonly T[], index: number): T {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${elements.length}`);
  }
  return element;
}

export function sumBy<T>(elements: readonly T[], getValue: (element: T) => number): number {
  return elements.reduce((total, element) => total + getValue(element), 0);
}

export function indexById<T extends { id: string }>(elements: readonly T[]): Map<string, T> {
  return new Map(elements.map((element) => [element.id, element]));
}

export function splitIntoChunks<T>(elements: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(elements.length / chunkSize) }, (_, chunkIndex) =>
    elements.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Removes `element` if present, otherwise appends it. */
export function toggleElement<T>(elements: readonly T[], element: T): T[] {
  return elements.includes(element) ? elements.filter((other) => other !== element) : [...elements, element];
}

/** Returns the value of `key` that all `elements` share, or null if they differ or there are none. */
export function findCommonValue<T, Key extends keyof T>(elements: readonly T[], key: Key): T[Key] | null {
  const [first] = elements;
  return first && elements.every((element) => element[key] === first[key]) ? first[key] : null;
}
