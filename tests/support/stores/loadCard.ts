import type { Stores } from '../../../src/stores/createStores';

export function loadCard({ weeklyCard }: Stores, date: string) {
  weeklyCard.selectWeek(date);
  return weeklyCard.state.week?.card;
}
