import { createWorld } from './support/samples.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

test('the later edit of each field wins, and a fast clock does not win for ever', async () => {
  const world = await createWorld(server);
  const edit = async changes => world.owner.patch(`/records/${(await world.record()).id}`, changes);
  await edit({ symptoms: 'Later', editedAt: '2024-05-07T10:00:00Z' });
  expect(
    await edit({ symptoms: 'Earlier', rhythm: 'sinus', editedAt: '2024-05-07T09:00:00Z' }),
  ).toMatchObject({ symptoms: 'Later', rhythm: 'sinus' });
  await edit({ symptoms: 'Fast clock', editedAt: '2150-01-01T00:00:00Z' });
  server.passTime({ minutes: 1 });
  expect(await edit({ symptoms: 'Now' })).toMatchObject({ symptoms: 'Now' });
});
