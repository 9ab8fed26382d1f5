// A migration with every kind of step, several of which would go wrong if they ran twice.
import { childOf, id, integer, key, string, withDefault } from '../../../models/core/columns.js';

export async function up(schema) {
  await schema.createTable(
    'vitals',
    { id: key(), patientId: childOf('patients'), pulse: integer() },
    { indexes: [['patientId']] },
  );
  await schema.changeData(async ({ query }) => {
    await query('INSERT INTO vitals SELECT id, patientId, COALESCE(pulse, 0) FROM readings');
    await query('UPDATE vitals SET pulse = pulse + ?', [1]);
  });
  await schema.dropTable('readings');
  await schema.renameTable('vitals', 'readings');
  await schema.changeColumn('patients', 'name', string(120));
  await schema.renameColumn('patients', 'phone', 'mobile');
  await schema.addColumn('patients', 'phone', withDefault(id(), 'none'));
  await schema.removeColumn('records', 'rhythm');
  await schema.removeIndex('patients', 'patients_5');
}
