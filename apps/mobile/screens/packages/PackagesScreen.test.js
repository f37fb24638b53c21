import { buildPackage } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { press, renderApp } from '../../test/renderApp';

test('archives a package that no booking has used', async () => {
  const { venue, records } = buildHall();
  const summerPackage = buildPackage({ venueId: venue.id, name: 'Summer offer' });
  const { store } = await renderApp({
    records: { ...records, package: [summerPackage] },
    route: 'Packages',
  });

  await press(/^Summer offer/);
  await press('Archive');

  expect(store.getState().records.list('package')).toMatchObject([{ archived: true }]);
});
