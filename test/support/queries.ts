import {screen, within} from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', {name});
export const queryButton = name => screen.queryByRole('button', {name});

const getLabel = element => element.props['aria-label'] ?? element.props.accessibilityLabel;

/** Returns the accessible names that match `pattern`, in display order. */
export const listLabels = pattern => screen.queryAllByLabelText(pattern).map(getLabel);

/** Returns the names of the visible entry, totals or ranking rows. */
export const listRowLabels = () => listLabels(/^(?!Month totals|Grand total).*, bought /);

/** Returns each row's name up to its profit. */
export const listRowTitles = () => listRowLabels().map(label => label.split(', bought ')[0]);

export const listColumnLabels = () =>
  within(screen.getByTestId('chart-tiles')).getAllByRole('button').map(getLabel);

export const getMonthTotals = () => within(getButton(/^Month totals/));
export const getGrandTotal = () => within(screen.getByLabelText(/^Grand total/));
export const getDayCell = date => getButton(new RegExp(`day, ${date}(,|$)`));

export const getField = label =>
  screen.getAllByLabelText(label).find(element => element.type === 'TextInput');
