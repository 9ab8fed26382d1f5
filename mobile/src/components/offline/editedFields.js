// The fields that an edit or a version can hold: each one's label, and how its value reads.
import { t } from 'i18next';
import { GROUP_EDIT_FIELDS } from 'rules/groupEdits.js';
import { maskIdNumber } from 'rules/idNumber.js';
import { formatDate } from '../../i18n/format';

const named = path => value => t(`${path}.${value}`);

const FIELDS = {
  date: ['records.date', formatDate],
  type: ['records.type', named('records.types')],
  rhythm: ['records.rhythm', named('records.rhythms')],
  symptoms: ['records.symptoms'],
  medications: ['records.medications'],
  attachmentUrl: ['records.attachment'],
  name: ['patients.name'],
  sex: ['patients.sex', named('patients.sexes')],
  birthDate: ['patients.birthDate', formatDate],
  phone: ['patients.phone'],
  idNumber: ['patients.idNumber', maskIdNumber],
  chadsVasc: ['patients.chadsVasc'],
  diagnosisIds: ['tags.diagnoses'],
  tagIds: ['tags.tags'],
  summary: ['consultations.summary'],
  title: ['versions.fields.title'],
  body: ['versions.fields.body'],
  status: ['versions.fields.status', named('versions.statuses')],
  ...Object.fromEntries(GROUP_EDIT_FIELDS.map(field => [field, [`versions.fields.${field}`]])),
};

export const isBlank = value => value == null || value.length === 0;

export const fieldLabel = field => (field in FIELDS ? t(FIELDS[field][0]) : field);

export function fieldText(field, value) {
  const [, format = String] = FIELDS[field];
  return isBlank(value) ? t('common.none') : format(value);
}
