/** Connects a client's socket and adds it to `sockets`. `heard(name)` lists that event's payloads so far. */
export async function listen(client, sockets) {
  const socket = client.connect();
  const events = [];
  sockets.push(socket);
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise(resolve => socket.once('connect', resolve));
  return {
    socket,
    events,
    heard: name => events.filter(event => event.name === name).map(({ payload }) => payload),
  };
}
