import type { ErrorCode } from '@cocuyo/core';

/**
 * The Spanish counterpart of an English section: the same keys, plus the feature's API errors by
 * `code`. English needs no such table, because the API's `error` text is English.
 */
export type Translation<EnglishSection> = EnglishSection & {
  apiErrors?: Partial<Record<ErrorCode, string>>;
};

type Message = string | { one: string; other: string };

/** The dotted path of every message in `Section`. */
export type MessagePath<Section> = {
  [Key in keyof Section & string]: Section[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Section[Key]>}`;
}[keyof Section & string];
