import type * as z from 'zod';

/**
 * A validation message is a problem code that the app translates, such as `required`, with the
 * limit after a colon where there is one: `too_long:500`.
 */
export function problemOf(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') return `${boundName(issue.origin, 'upper')}:${issue.maximum}`;
  if (issue.code === 'too_small') {
    return issue.input === '' ? 'required' : `${boundName(issue.origin, 'lower')}:${issue.minimum}`;
  }
  return issue.input === undefined || issue.input === '' ? 'required' : 'invalid';
}

function boundName(origin: string, side: 'lower' | 'upper'): string {
  if (origin === 'string') return side === 'upper' ? 'too_long' : 'too_short';
  if (origin === 'array') return side === 'upper' ? 'too_many' : 'too_few';
  return side === 'upper' ? 'too_big' : 'too_small';
}

export function parseProblem(message: string): { problem: string; limit?: number } {
  const [problem = 'invalid', limit] = message.split(':');
  return limit === undefined ? { problem } : { problem, limit: Number(limit) };
}
