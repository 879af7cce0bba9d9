/** The first matching rule applies. */
const STEM_RULES = [
  { suffix: /(ch|sh|ss|x)es?$/, replacement: '$1' }, // crunches, presses, planche(s)
  { suffix: /(...(?:on|an|al|or|ar))es?$/, replacement: '$1' }, // flexiones, laterales, airplane(s)
  { suffix: /(..)[iy]es?$/, replacement: '$1y' }, // flies, flyes, serie(s)
  { suffix: /([^s])s$/, replacement: '$1' }, // lunges, burpees, sentadillas
];

/** Maps the singular and plural of a folded English or Spanish `word` to the same stem. */
export function stemWord(word: string): string {
  const rule = STEM_RULES.find(({ suffix }) => suffix.test(word));
  return rule ? word.replace(rule.suffix, rule.replacement) : word;
}
