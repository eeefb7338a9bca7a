import { AppState, type AppStateStatus } from 'react-native';
import { appLifecycle } from '../../../src/adapters/native/appLifecycle';

function collectReports(states: AppStateStatus[]): boolean[] {
  const reports: boolean[] = [];
  AppState.currentState = 'active';
  appLifecycle.subscribe(isForeground => reports.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach(state => emitState(state));
  return reports;
}

test('does not report a system dialog as leaving the app', () => {
  expect(collectReports(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  const reports = collectReports([
    'inactive',
    'background',
    'inactive',
    'active',
  ]);

  expect(reports).toEqual([false, true]);
});
