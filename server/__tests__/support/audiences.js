// The audience part of a sample, for whatever is sent to many patients.

export const onlyThePatient = async world => ({ type: 'list', ids: [(await world.patient()).id] });

export const audienceWithExclusions = async world => ({
  ...(await onlyThePatient(world)),
  exclude: { tagIds: [(await world.tag()).id], patientIds: [(await world.addPatient()).id] },
});

export async function foreignAudiences(other) {
  const patientIds = [(await other.patient()).id];
  const tagIds = [(await other.tag()).id];
  return [
    { type: 'list', ids: patientIds },
    { type: 'tag', ids: tagIds },
    { type: 'diagnosis', ids: [(await other.diagnosis()).id] },
    { type: 'all', exclude: { tagIds } },
    { type: 'all', exclude: { patientIds } },
  ].map(audience => ({ audience }));
}

export const audiencePreview = async world => ({
  body: { audience: await audienceWithExclusions(world) },
  foreign: foreignAudiences,
});
