export default {
  'GET /patient-copy': () => ({}),
  'GET /patient-copy/rows': () => ({ query: { from: '00', to: 'ff' } }),
};
