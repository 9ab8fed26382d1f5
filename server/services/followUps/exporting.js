// A template's submitted answers as a spreadsheet, headed in the form's own language.
import { DateTime } from 'luxon';
import { answerText, languageOf } from '../../../rules/followUps/note.js';
import { unitOf } from '../../../rules/followUps/questions.js';
import { toCsv } from '../spreadsheet.js';
import { WITH_PATIENT } from './assignments.js';
import { inPages } from '../slices.js';
import { periodQuery, questionColumns } from './reports.js';
import { getTemplate } from './templates.js';

// prettier-ignore
const WORDS = {
  en: {
    headings: ['Patient ID', 'Name', 'Sex', 'Birth date', 'Due date', 'Submitted', 'On time', 'Filled in by', 'Corrected', 'Version'],
    sexes: { M: 'Male', F: 'Female', other: 'Other' },
    patient: 'Patient',
  },
  zh: {
    headings: ['患者编号', '姓名', '性别', '出生日期', '截止日期', '提交时间', '是否按时', '填写人', '是否更正', '版本'],
    sexes: { M: '男', F: '女', other: '其他' },
    patient: '患者本人',
  },
};

const COLUMNS = `assignments.id, patientId, state, dueDate, submittedAt, wasMissed, submittedByName,
  revision, templateVersion, answers, patients.name, patients.sex, patients.birthDate`;

const headingOf = ({ question }) =>
  unitOf(question) ? `${question.text} (${unitOf(question)})` : question.text;

export async function exportAnswers(scope, templateId, { days }) {
  const language = languageOf((await getTemplate(scope, templateId)).title);
  const words = WORDS[language];
  const { columns, askedIn } = await questionColumns(scope, templateId);
  // Numbers stay numbers, and a question that was skipped or not asked stays empty.
  const cellOf = answer =>
    answer === undefined || typeof answer === 'number' ? answer : answerText({ answer }, language);
  const localTime = instant =>
    DateTime.fromMillis(Date.parse(instant), { zone: scope.studio.timeZone })
      .toISO()
      .slice(0, 16)
      .replace('T', ' ');

  function rowOf(row) {
    const cells = columns.map(() => null);
    for (const { question, place } of askedIn(row.templateVersion)) {
      cells[place] = cellOf(row.answers[question.id]);
    }
    return [
      row.patientId,
      row.name,
      words.sexes[row.sex],
      row.birthDate,
      row.dueDate,
      localTime(row.submittedAt),
      cellOf(!row.wasMissed),
      row.submittedByName ?? words.patient,
      cellOf(row.revision > 0),
      row.templateVersion,
      ...cells,
    ];
  }

  const parts = [Buffer.from(toCsv([[...words.headings, ...columns.map(headingOf)]]))];
  // Chosen here, so that each page is a plain range of one index.
  const isSubmitted = ({ state }) => state === 'submitted';
  await inPages(
    scope.assignments,
    { ...periodQuery(scope, templateId, days), columns: COLUMNS, join: WITH_PATIENT },
    page =>
      parts.push(Buffer.from(toCsv(page.filter(isSubmitted).map(rowOf), { isFirstPart: false }))),
  );
  return Buffer.concat(parts);
}
