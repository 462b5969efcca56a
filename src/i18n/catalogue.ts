import type { en } from './en';

type Translated<Messages> = {
  [Key in keyof Messages as Exclude<Key, `${string}_one`>]: Messages[Key] extends string
    ? string
    : Translated<Messages[Key]>;
};

/** Every English message, for a language with no singular. One that is missing or extra fails the type check. */
export type Catalogue = Translated<typeof en>;
