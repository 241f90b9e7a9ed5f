import { unavailableBilling } from './billing';

it('reports the status unavailable', async () => {
  expect(await unavailableBilling.getStatus()).toBe('unavailable');
});

it.each(['purchase', 'restore'])('rejects %s', async request => {
  await expect(unavailableBilling[request]()).rejects.toThrow('unavailable');
});
