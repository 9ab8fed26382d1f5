import { Refusal } from '../../../rules/errors/index.js';

export function refuseFutureDate(scope, input, field) {
  if (input[field] > scope.today()) throw new Refusal('future_date', { field });
}
