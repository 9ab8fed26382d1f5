export default {
  'POST /patients/import': () => ({
    file: Buffer.from('Name,Sex,Birth date,Phone\nLi Na,F,1949-12-31,13900005678\n'),
  }),
  'POST /patients/invite-codes': async ({ addPatient }) => ({
    body: { ids: [(await addPatient()).id] },
  }),
};
