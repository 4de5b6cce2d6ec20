import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../renderApp';

const MAX_OPTION_COUNT = 24;

export function getWheel(name: string) {
  return screen.getByRole('adjustable', { name });
}

export async function adjustWheel(name: string, actionName: 'increment' | 'decrement') {
  await fireEvent(getWheel(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Steps through the wheel as a screen reader does, until its value is `option`. */
export async function selectWheelOption(name: string, option: string) {
  for (let stepCount = 0; stepCount < MAX_OPTION_COUNT; stepCount += 1) {
    if (screen.queryByRole('adjustable', { name, value: { text: option } })) return;
    await adjustWheel(name, 'increment');
  }
  throw new Error(`The wheel "${name}" has no option "${option}"`);
}

/** Sets a 24-hour `time` such as `07:30` in the open work-hours editor. */
export async function selectTime(field: 'Start' | 'End', time: string) {
  const [hour, minute] = time.split(':');
  await pressControl('tab', new RegExp(`^${field}`));
  await selectWheelOption(`${field} hour`, hour);
  await selectWheelOption(`${field} minute`, minute);
}

export async function toggleWeekdays(...names: string[]) {
  for (const name of names) await pressControl('checkbox', name);
}
