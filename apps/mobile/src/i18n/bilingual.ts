type Strings = { [key: string]: string | Strings };
type SameKeys<Shape> = { [Key in keyof Shape]: Shape[Key] extends string ? string : SameKeys<Shape[Key]> };

/** One feature's text. The Chinese must have exactly the keys of the English. */
export function bilingual<English extends Strings>(en: English, zh: NoInfer<SameKeys<English>>) {
  return { en, zh };
}
