import fs from 'node:fs/promises';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { csvOf, longList, xlsxOf } from '../server/__tests__/support/patientLists.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems } from './support/inspection.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const fileOf = (name, buffer) => [{ name, mimeType: 'application/octet-stream', buffer }];

async function savedText(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return fs.readFile(await download.path(), 'utf8');
}

test('a member previews a list, imports it and saves the invite codes', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  await addLinkedPatient({ name: '张伟' });
  const phone = await phones.of(await addMember());
  await phone.tap(/^Patients/);
  await phone.tap('Import patients');

  await phone.chooseFiles('Choose a file', fileOf('notes.csv', Buffer.from('Ward,Bed\n3,12')));
  await phone.sees(/No row of column headings was found/);

  const workbook = await xlsxOf({
    名单: [
      ['房颤患者名单'],
      ['住院号', '姓名', '性别', '出生日期', '联系电话', '身份证号', '诊断'],
      ['A1', '李娜', null, null, '13900005678', '11010519491231002X', '房颤'],
      ['A2', '张伟', '男', new Date('1950-03-05'), 13800001234, null, null],
      ['A3', '王芳', '女', '03/05/1950', '13700004321', null, null],
    ],
  });
  await phone.chooseFiles('Choose another file', fileOf('名单.xlsx', workbook));
  await phone.sees('李娜', 'Female · 31 Dec 1949 · 13900005678', 'Columns left out: 住院号');
  await phone.tap('1 Already there');
  await phone.sees('张伟', 'Same name and birth date as a patient of the studio');
  await phone.tap('1 Refused');
  await phone.sees('Row 5', 'Birth date · 03/05/1950', /Day and month could be either way round/);
  expect(await accessProblems(phone)).toEqual([]);
  expect(await owner.getAll('/patients')).toHaveLength(1);

  await phone.tap('Import 1 patient');
  await phone.sees(/^1 patient added/);
  const [{ inviteCode }] = await owner.getAll('/patients?q=5678');
  await phone.sees(inviteCode);
  expect((await savedText(phone, 'Save 1 invite code')).replaceAll(' ', '')).toBe(
    `\ufeff"Name","Phone","Invitecode"\r\n"李娜","13900005678","${inviteCode}"\r\n`,
  );
  await phone.tap('Done');
  await phone.sees('李娜');
});

test('after a lost answer, importing again doubles nobody and still gives the codes', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'import', locale: 'zh-CN' });
  await phone.chooseFiles('选择文件', fileOf('list.csv', csvOf(longList(3))));
  await phone.sees('Patient 2');
  const loseAnswer = async route => {
    await owner.upload('/patients/import', csvOf(longList(3)));
    await route.abort();
  };
  await phone.page.route('**/patients/import', loseAnswer, { times: 1 });
  await phone.tap('导入 3 位患者');
  await phone.sees(/^导入未完成/);
  await phone.tap('导入 3 位患者');
  await phone.control('3 已存在').waitFor();
  expect(await savedText(phone, '导出 3 个邀请码')).toMatch(/邀请码.*Patient 0.*Patient 2/s);
  expect(await owner.getAll('/patients')).toHaveLength(3);
});
