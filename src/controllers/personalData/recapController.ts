import { createStore } from 'zustand/vanilla';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekEnd,
  getWeekStart,
} from '../../lib/recap/week';
import { summarizeWeek, type WeekRecap } from '../../lib/recap/weekRecap';
import { toLocalDate, type LocalDate } from '../../lib/time/localDate';
import type { Database } from '../../services/Database';
import {
  listWalksBetween,
  readWalkDateRange,
} from '../../storage/recapRepository';
import { countStreakDaysBefore } from '../../storage/streakRepository';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { ProgressController } from '../core/progressController';

export interface RecapPage {
  week: WeekRecap;
  today: LocalDate;
  isCurrentWeek: boolean;
  hasEarlierWeek: boolean;
  hasLaterWeek: boolean;
}

interface RecapState {
  /** The latest week read. It stays while the next one loads. */
  page: RecapPage | null;
  hasFailed: boolean;
}

interface Dependencies {
  database: Database;
  deviceStatus: DeviceStatusController;
  progress: ProgressController;
}

/** Reads one week at a time, and nothing before the first `reload`. */
export function createRecapController({
  database,
  deviceStatus,
  progress,
}: Dependencies) {
  const store = createStore<RecapState>(() => ({
    page: null,
    hasFailed: false,
  }));
  /** Null follows the current week. */
  let selectedWeekStart: LocalDate | null = null;
  let latestRequestId = 0;

  const getToday = () => toLocalDate(deviceStatus.store.getState().nowMs);

  async function readPage(): Promise<RecapPage> {
    const today = getToday();
    const currentWeekStart = getWeekStart(today);
    const weekStart = selectedWeekStart ?? currentWeekStart;
    const weekEnd = getWeekEnd(weekStart);
    const [walks, priorStreakDays, { firstDate, lastDate }] = await Promise.all(
      [
        listWalksBetween(database, weekStart, weekEnd),
        countStreakDaysBefore(database, weekStart),
        readWalkDateRange(database),
      ],
    );
    const dates = [today, firstDate ?? today, lastDate ?? today];
    return {
      week: summarizeWeek({ weekStart, today, walks, priorStreakDays }),
      today,
      isCurrentWeek: weekStart === currentWeekStart,
      hasEarlierWeek: dates.some(date => date < weekStart),
      hasLaterWeek: dates.some(date => date > weekEnd),
    };
  }

  async function reload(): Promise<void> {
    const requestId = ++latestRequestId;
    const changes = await readPage().then(
      page => ({ page, hasFailed: false }),
      () => ({ hasFailed: true }),
    );
    if (requestId === latestRequestId) {
      store.setState(changes);
    }
  }

  function selectWeek(weekStart: LocalDate | null): Promise<void> {
    const isCurrentWeek = weekStart === getWeekStart(getToday());
    selectedWeekStart = isCurrentWeek ? null : weekStart;
    return reload();
  }

  progress.store.subscribe(() => {
    if (store.getState().page !== null) {
      reload();
    }
  });
  deviceStatus.store.subscribe(() => {
    const { page, hasFailed } = store.getState();
    if (page !== null && !hasFailed && page.today !== getToday()) {
      reload();
    }
  });

  return {
    store,
    reload,
    showCurrentWeek: () => selectWeek(null),
    /** Shows the week before (-1) or after (1) the displayed one. */
    async showAdjacentWeek(direction: -1 | 1): Promise<void> {
      const { page } = store.getState();
      if (page !== null) {
        const dayCount = direction * DAYS_PER_WEEK;
        await selectWeek(addCalendarDays(page.week.weekStart, dayCount));
      }
    },
    reset(): void {
      latestRequestId += 1;
      selectedWeekStart = null;
      store.setState(store.getInitialState());
    },
  };
}
