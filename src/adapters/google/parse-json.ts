import * as v from 'valibot';

/**
 * Returns null if `text` is not JSON that matches `schema`. The parser's own message is dropped on
 * purpose: it quotes the input, which may hold a token or calendar text.
 */
export function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
