export default {
  'GET /audit': () => ({ access: 'owner' }),
  'GET /audit/{id}/patients': async ({ owner, addPatient }) => {
    const tag = await owner.post('/tags', { name: 'Moved away' });
    const patients = [
      await addPatient({ tagIds: [tag.id] }),
      await addPatient({ tagIds: [tag.id] }),
    ];
    await owner.delete(`/tags/${tag.id}`);
    const { items } = await owner.get(`/audit?patientId=${patients[0].id}`);
    return { access: 'owner', params: items[0] };
  },
};
