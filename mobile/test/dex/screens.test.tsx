import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '~/App';
import { DateInput } from '~/components/DateInput';
import { readDatabase } from '~/db/database';
import { MAX_NOTE_LENGTH } from '~/lib/entry';

import { readEntries } from './support';
import { seedEntries } from '../../../dev/app/seedEntries';
import { GREY_HERON } from '../../../dev/stand-ins/taxa';

const FIND_OPTIONS = { timeout: 30_000 };

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name }, FIND_OPTIONS);
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

async function openDex() {
  render(<App />);
  fireEvent.press(await findText('Dex'));
}

async function openNewFoxSighting() {
  await openDex();
  fireEvent.press(await findButton('Add a sighting'));
  fireEvent.press(await findButton('Choose an animal'));
  fireEvent.changeText(screen.getByLabelText('Search animals'), 'red fox');
  fireEvent.press(await findButton(/Red Fox/));
  await findText('Change');
}

/** SQLite raises SQLITE_FULL when the file would grow past `pageCount`, or past its present size. */
function setMaxPageCount(pageCount: number) {
  return readDatabase((db) => db.execute(`PRAGMA max_page_count = ${pageCount}`));
}

test('a double tap on Save makes one entry', async () => {
  await openNewFoxSighting();
  const saveButton = await findButton('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await findText('1 sighting · 1 species');
  expect(await readEntries()).toHaveLength(1);
});

test('a full disk gives a message, saves nothing and keeps the form for another try', async () => {
  const note = 'x'.repeat(MAX_NOTE_LENGTH);
  await openNewFoxSighting();
  fireEvent.changeText(screen.getByLabelText('Note'), note);

  await setMaxPageCount(1);
  fireEvent.press(await findButton('Save'));
  await findText(/Your device is full/);
  expect(await readEntries()).toEqual([]);

  await setMaxPageCount(10_000);
  fireEvent.press(await findButton('Save'));
  await findText('1 sighting · 1 species');
  expect(await readEntries()).toMatchObject([{ note }]);
});

test('an entry opens the viewer at the tapped photo', async () => {
  await seedEntries([{ taxon: GREY_HERON, photoCount: 3 }]);
  await openDex();
  fireEvent.press(await findText('Grey Heron'));
  fireEvent.press(await findButton('Open photo 2'));
  fireEvent(await findButton('Close'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  expect(await findText('2 of 3')).toBeOnTheScreen();
});

test('the native date picker reports a local calendar date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2026, 4, 31, 23, 30);
  const event = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } };
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation((props) => props.onValueChange?.(event, pickedDate));
  render(<DateInput label="Date" mode="date" value="2026-04-15" onChange={onChange} />);

  fireEvent(screen.getByLabelText('Date'), Platform.OS === 'ios' ? 'change' : 'press', event);

  expect(onChange).toHaveBeenCalledWith('2026-05-31');
});
