import { callServer } from '../../../../../test/server';
import { filterBySearch } from '../../../../shared/text/search';
import { listTimeZoneOptions } from '../listTimeZoneOptions';

async function fetchOptions(pinnedNames = [], language = 'en') {
  const { timeZones } = await callServer('GET', '/time-zones');
  return listTimeZoneOptions(timeZones, pinnedNames, language);
}

it.each([
  ['Delhi', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['Chengdu', 'Asia/Shanghai'],
  ['Munich', 'Europe/Berlin'],
  ['München', 'Europe/Berlin'],
  ['Alemania', 'Europe/Berlin'],
  ['Norway', 'Europe/Oslo'],
  ['Montreal', 'America/Toronto'],
  ['Seattle', 'America/Los_Angeles'],
  ['Nueva York', 'America/New_York'],
])('finds %s in %s first', async (query, expectedZone) => {
  const matches = filterBySearch(await fetchOptions(), query, (option) => option.keywords);

  expect(matches[0].id).toBe(expectedZone);
});

it('lists a pinned zone first, with its country in the given language', async () => {
  const options = await fetchOptions(['Europe/Madrid'], 'de');

  expect(options[0]).toMatchObject({ title: 'Madrid', subtitle: 'Spanien' });
});
