// A template's submitted answers as a spreadsheet, headed in the form's own language.
import { answerText, languageOf } from '../../../rules/followUps/note.js';
import { unitOf } from '../../../rules/followUps/questions.js';
import { addAuditEntry } from '../audit/entries.js';
import { toCsv } from '../common/spreadsheet.js';
import { WITH_PATIENT } from './assignments.js';
import { inPages } from '../common/slices.js';
import { BY_TEMPLATE, periodQuery, questionColumns } from './reports.js';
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

const COLUMNS = `assignments.id, patientId, dueDate, submittedAt, wasMissed, submittedByName,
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
  // Swedish writes 2030-03-05 09:00. One formatter is several times quicker than a DateTime a row.
  const { format: localTime } = new Intl.DateTimeFormat('sv-SE', {
    timeZone: scope.studio.timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });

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
      localTime(Date.parse(row.submittedAt)),
      cellOf(!row.wasMissed),
      row.submittedByName ?? words.patient,
      cellOf(row.revision > 0),
      row.templateVersion,
      ...cells,
    ];
  }

  const parts = [Buffer.from(toCsv([[...words.headings, ...columns.map(headingOf)]]))];
  const patientIds = new Set();
  const query = {
    ...periodQuery(scope, templateId, days),
    match: { templateId, state: 'submitted' },
    columns: COLUMNS,
    join: `${BY_TEMPLATE} ${WITH_PATIENT}`,
  };
  await inPages(scope.assignments, query, page => {
    page.forEach(({ patientId }) => patientIds.add(patientId));
    parts.push(Buffer.from(toCsv(page.map(rowOf), { isFirstPart: false })));
  });
  await scope.write(() =>
    addAuditEntry(scope, { action: 'exported', part: 'followUps' }, [...patientIds]),
  );
  return Buffer.concat(parts);
}
