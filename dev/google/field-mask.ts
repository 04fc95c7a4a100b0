/** The selected properties. Null selects a property's whole value. */
export type FieldMask = Map<string, FieldMask | null>;

/** Parses a `fields` parameter such as `kind,items(id,start)`. Returns null if it is malformed. */
export function parseFieldMask(fields: string): FieldMask | null {
  const tokens = fields.split(/([(),])/).filter((token) => token !== '');
  let index = 0;

  function parseSelection(): FieldMask | null {
    const mask: FieldMask = new Map();
    for (;;) {
      const name = tokens[index++];
      if (name === undefined || !/^\w+$/.test(name)) return null;
      mask.set(name, null);
      if (tokens[index] === '(') {
        index += 1;
        const childMask = parseSelection();
        if (!childMask || tokens[index++] !== ')') return null;
        mask.set(name, childMask);
      }
      if (tokens[index] !== ',') return mask;
      index += 1;
    }
  }

  const mask = parseSelection();
  return index === tokens.length ? mask : null;
}

export function applyFieldMask(value: unknown, mask: FieldMask | null): unknown {
  if (mask === null || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((element) => applyFieldMask(element, mask));
  const selection: Record<string, unknown> = {};
  for (const [name, child] of Object.entries(value)) {
    const childMask = mask.get(name);
    if (childMask !== undefined) selection[name] = applyFieldMask(child, childMask);
  }
  return selection;
}
