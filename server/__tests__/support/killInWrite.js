// Loaded into a server with --import. When the file KILL_ORDER exists, the process removes it and
// kills itself in the next write that inserts receipts: `before` or `after` the commit, as it says.
import fs from 'node:fs';
import { UnitOfWork } from '../../models/core/UnitOfWork.js';

const { KILL_ORDER } = process.env;
const { change } = UnitOfWork.prototype;
const die = () => process.kill(process.pid, 'SIGKILL');

UnitOfWork.prototype.change = async function (statement) {
  const result = await change.call(this, statement);
  if (statement.sql.startsWith('INSERT INTO `receipts`') && fs.existsSync(KILL_ORDER)) {
    const moment = fs.readFileSync(KILL_ORDER, 'utf8');
    fs.rmSync(KILL_ORDER);
    if (moment === 'before') die();
    else this.afterCommit(die);
  }
  return result;
};
