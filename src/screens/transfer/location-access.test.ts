import { requestLocationAccess } from './location-access';

test('the system is asked again after its prompt was dismissed', async () => {
  let isGranted = false;
  const device = {
    hasPermission: async () => isGranted,
    isPermissionBlocked: () => !isGranted,
    requestPermission: async () => (isGranted = true),
  };
  const sheets = { confirmAction: jest.fn() };
  await requestLocationAccess({ platform: { device }, sheets, runSystemUi: (task) => task() });
  expect(isGranted).toBe(true);
  expect(sheets.confirmAction).not.toHaveBeenCalled();
});
