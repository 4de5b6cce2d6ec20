import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import type { FakePhone } from '../../dev/fakes/fakePhone';
import { makeModelUnavailable } from '../../dev/fakes/poseModelFaults';
import { buildCheck, buildSession } from '../../dev/scenarios/records';
import type { PhoneOptions } from '../support/createPhone';
import { advanceSeconds, pressButton, pressControl, renderApp } from '../support/renderApp';
import { listTextContrasts } from '../support/screens/contrast';
import { confirmPoints, openCamera, takePhoto } from '../support/screens/postureCheck';

interface Flow {
  options?: PhoneOptions;
  /** Each step leads to a screen or state to inspect. */
  steps: ((phone: FakePhone) => Promise<void>)[];
}

const createPressStep = (name: string | RegExp) => () => pressButton(name);
const createAdvanceStep = (seconds: number) => (phone: FakePhone) => advanceSeconds(phone, seconds);

const FLOWS: Record<string, Flow> = {
  Onboarding: {
    options: {
      onboardedAt: null,
      prepare: (phone) => phone.notifications.setPromptAnswer('denied'),
    },
    steps: [
      createPressStep('Get started'),
      () => pressControl('checkbox', 'I understand'),
      createPressStep('Continue'),
      createPressStep('Finish'),
    ],
  },
  Home: { steps: [createPressStep('Pause or take today off'), createPressStep(/^1 hour/)] },
  Session: {
    steps: [
      createPressStep('Start reset now'),
      createAdvanceStep(20),
      createAdvanceStep(50),
      createPressStep('Quit'),
      createPressStep('Keep going'),
      createAdvanceStep(20),
    ],
  },
  'the posture check': { steps: [openCamera, takePhoto, confirmPoints] },
  History: {
    steps: [
      createPressStep('History'),
      () => pressControl('tab', 'Posture checks'),
      createPressStep(/^Friday 5 Mar/),
      createPressStep('Delete check'),
    ],
  },
  'Weekly card': { steps: [createPressStep('Weekly card'), createPressStep('Previous week')] },
  Settings: {
    steps: [
      createPressStep('Settings'),
      createPressStep(/^Work hours/),
      createPressStep('Cancel'),
      createPressStep('Delete all data'),
      createPressStep('Cancel'),
      createPressStep(/^Days off/),
      createPressStep('Back'),
      createPressStep(/^About/),
    ],
  },
};

async function inspectFlow({ options, steps }: Flow, inspect: () => void) {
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

describe.each(Object.entries(FLOWS))('%s', (_, flow) => {
  it.each(['light', 'dark'] as const)(
    'has text contrast of 4.5 or more in %s mode',
    async (scheme) => {
      jest.mocked(useColorScheme).mockReturnValue(scheme);

      await inspectFlow(flow, () => {
        const contrasts = listTextContrasts();
        expect(contrasts).not.toHaveLength(0);
        expect(contrasts.filter(({ ratio }) => ratio < 4.5)).toEqual([]);
      });
    },
  );

  it('gives each control a role and a label', async () => {
    await inspectFlow(flow, () => {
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
