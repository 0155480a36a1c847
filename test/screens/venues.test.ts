import {screen} from '@testing-library/react-native';
import {buildEntry, KYOTO, TOKYO} from '../support/builders';
import {fillField, pressButton, pressElement} from '../support/interactions';
import {getButton} from '../support/queries';
import {renderApp} from '../support/renderApp';

async function openVenues() {
  const app = await renderApp({
    venues: [TOKYO, KYOTO],
    entries: [buildEntry(), buildEntry({venue: KYOTO})],
  });
  await pressButton('Settings');
  await pressButton(/^Manage venues/);
  return app;
}

async function renameTokyo(name) {
  await pressButton('Rename Tokyo');
  await fillField('Venue name', name);
  await pressButton('Save');
}

test('renames a venue', async () => {
  await openVenues();

  await renameTokyo(' Fuchu ');

  expect(getButton('Rename Fuchu')).toBeOnTheScreen();
});

test('rejects a name of 31 characters', async () => {
  await openVenues();

  await renameTokyo('x'.repeat(31));

  expect(screen.getByText('Use 30 characters or fewer')).toBeOnTheScreen();
});

test('merges a venue that is renamed onto another', async () => {
  const {repository} = await openVenues();

  await renameTokyo('kyoto');
  await pressButton('Merge');

  expect(await repository.list()).toMatchObject({
    venues: [KYOTO],
    entries: [{venueId: KYOTO.id}, {venueId: KYOTO.id}],
  });
});

test('keeps both venues when the merge is cancelled', async () => {
  const {repository} = await openVenues();

  await renameTokyo('Kyoto');
  await pressButton('Cancel');

  expect(await repository.list()).toMatchObject({venues: [TOKYO, KYOTO]});
});

test('hides a venue', async () => {
  const {repository} = await openVenues();

  await pressElement(screen.getByRole('switch', {name: 'Show Tokyo in the picker'}));

  expect(await repository.list()).toMatchObject({venues: [{hidden: true}, {hidden: false}]});
});
