// Where the cache is stored. Raise the version when saved data would no longer suit the screens.
export const ANY_CACHE = 'cache/';
export const CACHE = `${ANY_CACHE}1/`;
export const QUERIES = `${CACHE}query/`;
export const PATIENT_COPY = `${CACHE}patients/`;

export const queryKeyIn = name => JSON.parse(name.slice(QUERIES.length));
