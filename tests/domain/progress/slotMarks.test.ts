import { listSlotMarks } from '../../../src/domain/progress/slotMarks';
import { formatMinute, parseMinute } from '../../support/times';

const SLOTS = ['09:50', '10:40', '11:30'].map(parseMinute);

function listDoneSlots(start: string, slot: string | null) {
  const session = { startMinute: parseMinute(start), slotMinute: slot ? parseMinute(slot) : null };
  const marks = listSlotMarks(SLOTS, [session], parseMinute('12:00'));
  return marks
    .filter(({ status }) => status === 'done')
    .map((mark) => formatMinute(mark.slotMinute));
}

it("assigns a reminder's session to its slot, however late it starts", () => {
  expect(listDoneSlots('11:45', '09:50')).toEqual(['09:50']);
});

it.each([
  ['10:29', '09:50'],
  ['10:30', '10:40'],
  ['07:00', '09:50'],
])('assigns a manual session at %s to %s', (start, expectedSlot) => {
  expect(listDoneSlots(start, null)).toEqual([expectedSlot]);
});

it('assigns a session by its start when its slot is no longer scheduled', () => {
  expect(listDoneSlots('11:00', '11:00')).toEqual(['10:40']);
});

it('marks the slots without a session as missed, next and upcoming', () => {
  const marks = listSlotMarks(SLOTS, [], parseMinute('10:05'));

  expect(marks.map(({ status }) => status)).toEqual(['missed', 'next', 'upcoming']);
});

it.each(['09:50', '10:04'])('marks the 09:50 slot as due at %s', (time) => {
  expect(listSlotMarks(SLOTS, [], parseMinute(time))[0].status).toBe('due');
});
