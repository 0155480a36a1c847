import {createDriver, openPreview, waitForAnimations} from '../support/preview';
import {ANALYSIS_STATES} from './analysisStates';
import {RECORDING_STATES} from './recordingStates';
import {SETTINGS_STATES} from './settingsStates';

/** Every screen, sheet, dialog and empty, loading and error state, once per preview scenario. */
export const APP_STATES = [...RECORDING_STATES, ...ANALYSIS_STATES, ...SETTINGS_STATES].flatMap(
  ({name, scenarios = ['sample'], ...state}) =>
    scenarios.map(scenario => ({...state, name: `${name}.${scenario}`, scenario})),
);

export async function openState(page, {scenario, time, steps}, language, query) {
  await openPreview(page, {scenario, ...query}, time);
  const driver = createDriver(page, language);
  for (const runStep of steps) {
    await runStep(driver);
  }
  await waitForAnimations(page);
}
