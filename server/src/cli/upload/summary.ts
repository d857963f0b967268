import type { Outcome } from './deliver';

/** A file's name or a server's words could otherwise carry commands for the terminal. */
export const printable = (text: string) => text.replace(/\p{Cc}/gu, '?');

const section = (title: string, lines: string[]) =>
  lines.length
    ? [`${title} (${lines.length}):`, ...lines.map((line) => `  ${printable(line)}`)]
    : [];

export function summarise(outcomes: Outcome[], skipped: string[]): string {
  const namesOf = (result: Outcome['result']) =>
    outcomes.filter((outcome) => outcome.result === result).map(({ name }) => name);
  const failures = outcomes.flatMap((outcome) =>
    outcome.result === 'failed' ? `${outcome.name}: ${outcome.reason}` : [],
  );
  return [
    ...section('Skipped, not a photo or video', skipped),
    ...section('Left out, removed on request', namesOf('removed')),
    ...section('Failed', failures),
    `${namesOf('added').length} added, ${namesOf('present').length} already there, ${failures.length} failed.`,
  ].join('\n');
}
