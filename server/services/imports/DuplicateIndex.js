import { matchKey } from '../../../rules/text.js';

const nameKeyOf = ({ name, birthDate }) => birthDate + matchKey(name);

/** People known so far. One is the same by ID number or, where either lacks one, by name and birth date. */
export class DuplicateIndex {
  #byIdNumber = new Map();
  #byName = new Map();
  #byNameWithoutId = new Map();

  constructor(people = []) {
    people.forEach(person => this.add(person));
  }

  add(person) {
    const nameKey = nameKeyOf(person);
    if (!this.#byName.has(nameKey)) this.#byName.set(nameKey, person);
    if (person.idNumber) this.#byIdNumber.set(person.idNumber, person);
    else this.#byNameWithoutId.set(nameKey, person);
  }

  /** {person, reason}, or nothing. */
  find(wanted) {
    const byId = this.#byIdNumber.get(wanted.idNumber);
    if (byId) return { person: byId, reason: 'idNumber' };
    const person = (wanted.idNumber ? this.#byNameWithoutId : this.#byName).get(nameKeyOf(wanted));
    return person && { person, reason: 'nameAndBirthDate' };
  }
}
