/** Matches a sticky `pattern` at `index`, or a global `pattern` at or after `index`. */
export function matchFrom(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
