import type { Problem } from '@/types/engine';

import { failures } from './messages/failures';
import { problems } from './messages/problems';
import type { Translate } from './translate';

function isIn<Table extends object>(table: Table, code: string): code is keyof Table & string {
  return code in table;
}

export function describeProblem(t: Translate, { code, message }: Problem): string {
  if (isIn(problems.en.refusal, code)) return t(`problems.refusal.${code}`);
  // A newer server can answer with a code that this version has no words for.
  return isIn(failures.en, code) ? t(`failures.${code}`) : message;
}
