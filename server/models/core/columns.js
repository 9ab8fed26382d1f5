// Column kinds, for models and migrations. Times are ISO 8601 text in UTC with milliseconds and
// dates are YYYY-MM-DD, so both databases sort them alike and no driver shifts them.
import { DataTypes } from 'sequelize';

const column = (type, extra) => ({ type, allowNull: false, ...extra });

export const string = length => column(DataTypes.STRING(length));
export const text = () => column('MEDIUMTEXT');
export const integer = () => column(DataTypes.INTEGER);
export const flag = () => column(DataTypes.BOOLEAN, { defaultValue: false, decode: Boolean });
export const json = () => ({ ...text(), encode: JSON.stringify, decode: JSON.parse });
export const id = () => string(36);
export const date = () => string(10);
export const instant = () => string(24);

export const key = (base = id()) => ({ ...base, primaryKey: true });
export const nullable = base => ({ ...base, allowNull: true });
export const withDefault = (base, defaultValue) => ({ ...base, defaultValue });

/** The id of a row that this one is deleted with. */
export const childOf = table => ({
  ...id(),
  references: { model: table, key: 'id' },
  onDelete: 'CASCADE',
});
