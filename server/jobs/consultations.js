import { updateSearchFilters } from '../services/consultations/searchFilters.js';

export default [
  { name: 'search filters', schedule: '3-59/10 * * * *', eachStudio: updateSearchFilters },
];
