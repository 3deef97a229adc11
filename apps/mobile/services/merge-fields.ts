import isEqual from 'fast-deep-equal';

type Name<Fields> = keyof Fields & string;

/** The fields in which `edited` differs from `base`. A list is one field, and its order counts. */
export function changedFields<Fields extends object>(base: Fields, edited: Fields): Name<Fields>[] {
  return (Object.keys(base) as Name<Fields>[]).filter((name) => !isEqual(base[name], edited[name]));
}

export function pickFields<Fields extends object>(fields: Fields, names: Name<Fields>[]): Partial<Fields> {
  return Object.fromEntries(names.map((name) => [name, fields[name]])) as Partial<Fields>;
}

/**
 * A three-way merge of two edits of `base`. A field that both changed, to different values, is a conflict:
 * it keeps our value, and its old base, until the member chooses. Every other field now builds on theirs.
 */
export function mergeFields<Fields extends object>(base: Fields, ours: Fields, theirs: Fields) {
  const changedHere = changedFields(base, ours);
  const conflicts = changedFields(base, theirs).filter(
    (name) => changedHere.includes(name) && !isEqual(ours[name], theirs[name]),
  );
  return {
    merged: { ...theirs, ...pickFields(ours, changedHere) },
    base: { ...theirs, ...pickFields(base, conflicts) },
    conflicts,
  };
}
