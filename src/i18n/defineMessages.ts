/** Japanese has one plural form, so it has no `_one` keys. */
type JapaneseMessages<Messages> = {
  [Key in keyof Messages as Exclude<Key, `${string}_one`>]: Messages[Key] extends string
    ? string
    : JapaneseMessages<Messages[Key]>;
};

/** Pairs the two languages, so that a missing or extra translation is a type error. */
export function defineMessages<const Messages>(
  en: Messages,
  ja: NoInfer<JapaneseMessages<Messages>>,
) {
  return {en, ja};
}
