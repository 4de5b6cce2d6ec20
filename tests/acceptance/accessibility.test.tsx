import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import type { FakePhone } from '../../dev/fakes/fakePhone';
import { makeModelUnavailable } from '../../dev/fakes/poseModelFaults';
import { buildCheck, buildSession } from '../../dev/scenarios/records';
import type { PhoneOptions } from '../support/createPhone';
import { confirmPoints, openCamera, takePhoto } from '../support/postureCheck';
import { advanceSeconds, pressButton, pressControl, renderApp } from '../support/renderApp';
import { listTextContrasts } from '../support/renderedContrast';

interface Tour {
  options?: PhoneOptions;
  /** Each step leads to a screen or state to inspect. */
  steps: ((phone: FakePhone) => Promise<void>)[];
}

const press = (name: string | RegExp) => () => pressButton(name);
const advance = (seconds: number) => (phone: FakePhone) => advanceSeconds(phone, seconds);

const TOURS: Record<string, Tour> = {
  Onboarding: {
    options: {
      onboardedAt: null,
      prepare: (phone) => phone.notifications.setPromptAnswer('denied'),
    },
    steps: [
      press('Get started'),
      () => pressControl('checkbox', 'I understand'),
      press('Continue'),
      press('Finish'),
    ],
  },
  Home: { steps: [press('Pause or take today off'), press(/^1 hour/)] },
  Session: {
    steps: [
      press('Start reset now'),
      advance(20),
      advance(50),
      press('Quit'),
      press('Keep going'),
      advance(20),
    ],
  },
  'the posture check': { steps: [openCamera, takePhoto, confirmPoints] },
  History: {
    steps: [
      press('History'),
      () => pressControl('tab', 'Posture checks'),
      press(/^Friday 5 Mar/),
      press('Delete check'),
    ],
  },
  'Weekly card': { steps: [press('Weekly card'), press('Previous week')] },
  Settings: {
    steps: [
      press('Settings'),
      press(/^Work hours/),
      press('Cancel'),
      press('Delete all data'),
      press('Cancel'),
      press(/^Days off/),
      press('Back'),
      press(/^About/),
    ],
  },
};

async function inspectTour({ options, steps }: Tour, inspect: () => void) {
  const phone = await renderApp({
    now: '2027-03-12T12:00',
    daysOff: ['2027-03-09', '2027-03-16'],
    sessions: [0, 1, 3, 3].map((movesCompleted) => buildSession('2027-03-12', { movesCompleted })),
    checks: [
      buildCheck('2027-03-01', 50),
      buildCheck('2027-03-05', 72),
      buildCheck('2027-03-08', 92),
    ],
    prepare: makeModelUnavailable,
    ...options,
  });
  inspect();
  for (const step of steps) {
    await step(phone);
    inspect();
  }
}

describe.each(Object.entries(TOURS))('%s', (_, tour) => {
  it.each(['light', 'dark'] as const)(
    'has text contrast of 4.5 or more in %s mode',
    async (scheme) => {
      jest.mocked(useColorScheme).mockReturnValue(scheme);

      await inspectTour(tour, () => {
        expect(listTextContrasts().filter(({ ratio }) => ratio < 4.5)).toEqual([]);
      });
    },
  );

  it('gives each control a role and a label', async () => {
    await inspectTour(tour, () => {
      const controls = screen.container.queryAll(
        ({ props }) => props.onClick && props.accessible && !props['aria-hidden'],
      );

      expect(controls).not.toHaveLength(0);
      for (const control of controls) {
        expect(control.props.role ?? control.props.accessibilityRole).toBeDefined();
        expect(control).toHaveAccessibleName();
      }
    });
  });
});
