// Tags and diagnoses as options for chips.

export const tagOptions = (tags = []) =>
  tags.map(({ id, name, color }) => ({ value: id, label: name, icon: 'tag', iconColor: color }));

export const diagnosisOptions = (diagnoses = []) =>
  diagnoses.map(({ id, name }) => ({ value: id, label: name, icon: 'heart-pulse' }));
