import type { Language } from './languages';

interface MessageTree {
  [key: string]: string | MessageTree;
}

/** English sets the keys, so that one missing from another language is a type error. */
export function defineMessages<Tree extends MessageTree>(
  messages: { en: Tree } & Record<Language, NoInfer<Tree>>,
): Record<Language, Tree> {
  return messages;
}
