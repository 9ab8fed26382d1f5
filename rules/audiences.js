// The lists of ids that an audience holds.

/** Each list with its `path` in the audience and the `kind` of thing that it names. */
export const partsOf = ({ type, ids = [], exclude }) => [
  { path: 'ids', kind: type === 'list' ? 'patient' : type, ids },
  { path: 'exclude.tagIds', kind: 'tag', ids: exclude?.tagIds ?? [] },
  { path: 'exclude.patientIds', kind: 'patient', ids: exclude?.patientIds ?? [] },
];

/** The audience without what has been deleted. `gone` maps a list's path to positions in it. */
export function withoutGone(audience, gone) {
  const [ids, tagIds, patientIds] = partsOf(audience).map(part =>
    part.ids.filter((_, position) => !gone[part.path]?.includes(position)),
  );
  return { type: audience.type, ids, exclude: { tagIds, patientIds } };
}
