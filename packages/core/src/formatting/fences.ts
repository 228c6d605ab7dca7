import { FENCE } from './marks.ts';

/** A line of text, or the inside of a block of code. */
export interface Stretch {
  text: string;
  code?: true;
}

/** Any other word behind a fence may be the first of the code, and stays. */
const LANGUAGES = new Set(
  `bash bat c c# c++ clojure cmd console cpp cs csharp css csv dart dax diff dockerfile elixir
  erlang go golang graphql groovy haskell hcl html http ini java javascript js json json5 jsonc jsx
  kotlin kt latex less log lua makefile markdown matlab md mermaid nginx objc patch perl php plain
  plaintext powershell proto ps1 psql py python r rb regex rs ruby rust scala scss sh shell sql svg
  swift terraform tex text toml ts tsv tsx txt typescript vb vba vue xml yaml yml zsh`.split(/\s+/),
);

/** A body's lines, with each fenced block as one. In a body that was cut, a block may lack its end. */
export function stretchesOf(body: string, isCut = false): Stretch[] {
  const lines = body.split('\n');
  const isFence = (line: string) => line.trimEnd() === FENCE;
  if (isCut) lines.push(FENCE);
  const lastFence = lines.findLastIndex(isFence);
  const stretches: Stretch[] = [];

  for (let at = 0; at < lines.length - Number(isCut); at++) {
    const line = lines[at] ?? '';
    if (at < lastFence && line.startsWith(FENCE) && !line.includes('`', FENCE.length)) {
      const code: string[] = [];
      while (!isFence(lines[++at] ?? FENCE)) code.push(lines[at] ?? '');
      const first = line.slice(FENCE.length);
      const isLanguage = code.length > 0 && LANGUAGES.has(first.trim().toLowerCase());
      if (first.trim() && !isLanguage) code.unshift(first);
      stretches.push({ text: code.join('\n'), code: true });
    } else stretches.push({ text: line });
  }
  return stretches;
}
