import { fireEvent, screen } from '@testing-library/react-native';

import { DISCLAIMER, SAFETY_NOTE } from '../../src/domain/disclaimer';
import { readStorage } from '../support/createPhone';
import { listPendingTriggerKinds } from '../support/phoneState';
import {
  actOnPhone,
  killApp,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { expectHome } from '../support/screens/home';
import { listLabels } from '../support/screens/listLabels';
import { openDisclaimerStep, openScheduleStep } from '../support/screens/onboarding';
import { selectTime, toggleWeekdays } from '../support/screens/workHours';

const MONDAY_TO_FRIDAY = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

describe('the first two steps', () => {
  it('opens a fresh install on step 1', async () => {
    await renderApp({ onboardedAt: null });
    expect(screen.getByRole('img', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  });

  it('has no Back button on step 1', async () => {
    await renderApp({ onboardedAt: null });
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('shows the disclaimer', async () => {
    await openDisclaimerStep();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('shows the safety note', async () => {
    await openDisclaimerStep();
    expect(screen.getByText(SAFETY_NOTE)).toBeOnTheScreen();
  });

  it('enables Continue only when the disclaimer is acknowledged', async () => {
    await openDisclaimerStep();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await pressControl('checkbox', 'I understand');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describe('the schedule step', () => {
  it('explains the default reminder window', async () => {
    await openScheduleStep();
    expect(screen.getByText(/every 50 minutes between 09:00 and 18:00/)).toBeOnTheScreen();
  });

  it('lists the default reminder times', async () => {
    await openScheduleStep();
    expect(screen.getByLabelText(/^10 resets a day: 09:50, 10:40, .* 17:20$/)).toBeOnTheScreen();
  });

  it('selects Monday to Friday by default', async () => {
    await openScheduleStep();

    expect(listLabels('checkbox', { checked: true })).toEqual(MONDAY_TO_FRIDAY);
  });

  it('does not finish without a workday', async () => {
    await openScheduleStep();

    await toggleWeekdays(...MONDAY_TO_FRIDAY);

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one workday');
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('allows editing the hours while no workday is selected', async () => {
    await openScheduleStep();
    await toggleWeekdays(...MONDAY_TO_FRIDAY);

    await pressButton(/^Work hours/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('keeps the choices after going back a step', async () => {
    await openScheduleStep();
    await toggleWeekdays('Saturday');

    await pressButton('Back');
    await pressButton('Continue');

    expect(listLabels('checkbox', { checked: true })).toEqual([...MONDAY_TO_FRIDAY, 'Saturday']);
  });

  it('asks for no permission before Finish', async () => {
    const phone = await openScheduleStep();

    expect(await phone.notifications.getPermission()).toBe('requestable');
  });
});

describe('Finish', () => {
  it('schedules 50 weekly reminders', async () => {
    const phone = await openScheduleStep();

    await pressButton('Finish');

    expect(listPendingTriggerKinds(phone)).toEqual(Array(50).fill('weekly'));
  });

  it('makes the next launch open on Home', async () => {
    const phone = await openScheduleStep();
    await pressButton('Finish');

    await killApp();
    await launchApp(phone);

    expectHome();
  });

  it('reaches Home when the permission is denied', async () => {
    const phone = await openScheduleStep();
    phone.notifications.setPromptAnswer('denied');
    await pressButton('Finish');

    expectHome();
  });

  it('schedules no reminder when the permission is denied', async () => {
    const phone = await openScheduleStep();
    phone.notifications.setPromptAnswer('denied');
    await pressButton('Finish');

    expect(phone.notifications.listPending()).toEqual([]);
  });

  it('saves custom hours together with the workdays', async () => {
    const phone = await openScheduleStep();
    await toggleWeekdays('Friday');
    await pressButton(/^Work hours/);
    await selectTime('Start', '10:15');
    await pressButton('Save');

    await pressButton('Finish');

    expect(readStorage(phone).schedule.listVersions()).toMatchObject([
      { workdays: [1, 2, 3, 4], startMinute: 10 * 60 + 15, endMinute: 18 * 60 },
    ]);
  });

  it('writes once on a double tap', async () => {
    const phone = await openScheduleStep();
    const button = screen.getByRole('button', { name: 'Finish' });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await actOnPhone();

    expect(readStorage(phone).schedule.listVersions()).toHaveLength(1);
  });

  it('shows an error when the write fails', async () => {
    const phone = await openScheduleStep();
    phone.faults.failNextWrite();
    await pressButton('Finish');

    expect(screen.getByText("Couldn't save that. Please try again.")).toBeOnTheScreen();
  });

  it('stays in onboarding when the write fails', async () => {
    const phone = await openScheduleStep();
    phone.faults.failNextWrite();
    await pressButton('Finish');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
  });

  it('saves the same choices on a retry after a failed write', async () => {
    const phone = await openScheduleStep();
    await toggleWeekdays('Monday');
    phone.faults.failNextWrite();
    await pressButton('Finish');

    await pressButton('Finish');

    expect(readStorage(phone).schedule.listVersions()).toMatchObject([{ workdays: [2, 3, 4, 5] }]);
  });
});
