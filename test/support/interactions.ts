import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Dimensions, Platform} from 'react-native';
import {getButton, getField} from './queries';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const ANIMATION_TIMEOUT_MS = 260;
const ANIMATION_STEP_COUNT = 3;

const user = userEvent.setup();

/** Lets one overlay close and the next one open. React renders between the steps. */
export async function finishAnimations() {
  for (let step = 0; step < ANIMATION_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
  }
}

/** Uses fireEvent, because userEvent runs timers outside `act` and leaves their updates unrendered. */
export async function pressElement(element) {
  fireEvent.press(element);
  await finishAnimations();
}

export async function longPressElement(element) {
  await user.longPress(element, {duration: 600});
  await finishAnimations();
}

export async function fireAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await finishAnimations();
}

export async function fireLayout(element, width, height) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width, height}}});
  await finishAnimations();
}

export const pressButton = name => pressElement(getButton(name));
export const openTab = name => pressElement(screen.getByRole(TAB_ROLE, {name}));
export const selectOption = name => pressElement(screen.getByRole('radio', {name}));
export const toggleOption = name => pressElement(screen.getByRole('checkbox', {name}));

export async function fillField(label, text) {
  await user.paste(getField(label), text);
  await finishAnimations();
}

export async function pickDate(date, rowName = /^Date,/) {
  await pressButton(rowName);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
}

/** Fills the open editor. `fields` maps field labels to text. */
export async function fillEntryForm({date, raceType, ...fields}) {
  if (date) {
    await pickDate(date);
  }
  if (raceType) {
    await selectOption(raceType);
  }
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }
}

export async function addEntry(form) {
  await pressButton('Add entry');
  await fillEntryForm(form);
  await pressButton('Save');
}

/** Imports `files` from the open Settings screen. */
export async function importFiles(fileGateway, ...files) {
  fileGateway.pickFiles.mockResolvedValueOnce(files);
  await pressButton('Import');
}

export async function rotateDevice() {
  const {width, height, ...scales} = Dimensions.get('window');
  const metrics = {...scales, width: height, height: width};
  act(() => Dimensions.set({window: metrics, screen: metrics}));
  await finishAnimations();
}

/** Also gives the chart a size, because Jest has no layout engine. */
export async function openCharts() {
  await openTab('Charts');
  await fireLayout(screen.getByTestId('chart'), 346, 400);
}

export async function applyFilter(...optionNames) {
  await pressButton('Filter');
  for (const name of optionNames) {
    await toggleOption(name);
  }
  await pressButton('Apply');
}
