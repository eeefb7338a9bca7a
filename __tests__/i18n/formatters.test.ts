import {
  formatDistance,
  formatMinutes,
  formatTemperature,
} from '../../src/i18n/formatters';

test.each([
  [84, 'metric', '80 m'],
  [996, 'metric', '1.0 km'],
  [30.48, 'imperial', '100 ft'],
  [2414, 'imperial', '1.5 mi'],
] as const)('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [0, 'metric', '0°C'],
  [-0.2, 'metric', '0°C'],
  [0, 'imperial', '32°F'],
] as const)(
  'formats %d °C in %s units as %s',
  (temperatureC, units, expected) => {
    expect(formatTemperature(temperatureC, units)).toBe(expected);
  },
);

test.each([
  [43, '43 min'],
  [120, '2 h'],
  [103, '1 h 43 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
