import { startPair, syncAll } from './support/devices';

test.each(['phone', 'ipad'])(
  'a repeat goes on when one device unticks it and another ticks it later, %s syncing first',
  async first => {
    const pair = await startPair();
    const { phone, ipad } = pair;
    const {
      todoIds: [id],
    } = await phone.addProject('Home', ['Water']);
    await phone.app.todos.setRepeat(id, {
      unit: 'day',
      interval: 1,
      weekdays: [],
    });
    await syncAll(phone, ipad);
    await phone.app.todos.setDone(id, true);
    await phone.app.todos.setDone(id, false);
    ipad.clock.advance({ minutes: 60 });
    await ipad.app.todos.setDone(id, true);

    await syncAll(pair[first], phone, ipad);
    for (const device of [phone, ipad]) {
      expect(
        (await device.live('todo')).filter(todo => !todo.done),
      ).toMatchObject([{ dueDate: '2027-01-08' }]);
    }
  },
);
