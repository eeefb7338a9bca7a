export const recap = {
  title: 'Recap',
  thisWeek: 'This week',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  weekRange: '{{start}} – {{end}}',
  /** date-fns patterns. */
  dateFormat: {
    day: 'd',
    dayAndMonth: 'd MMMM',
    dayAndShortMonth: 'd MMM',
    full: 'd MMM yyyy',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
  },
  total: {
    sun: 'Time in direct sun',
    overcastSun: 'Time on the sunny side',
    shade: 'Time in the shade',
  },
  peakDay: {
    sun: '{{weekday}} was your brightest day',
    overcastSun: 'Most on {{weekday}} · includes overcast walks',
    shade: '{{weekday}} was your shadiest day',
  },
  noMinutes: {
    sun: 'These walks stayed out of the sun',
    shade: 'These walks stayed out of the shade',
  },
  chartGoal: 'Minutes shown in the chart',
  goalTotal: '{{goal}}, {{duration}}',
  dayMinutes: {
    sun: '{{weekday}}, {{duration}} of sun',
    shade: '{{weekday}}, {{duration}} of shade',
    future: '{{weekday}}, still to come',
  },
  empty: {
    currentTitle: 'No walks this week yet.',
    currentBody:
      'Your {{pet}} is dozing. Sun or shade, every walk shows up here.',
    pastTitle: 'No walks that week.',
    pastBody: 'Your {{pet}} had a good long rest.',
    action: 'Plan a walk',
  },
  streak: {
    label: 'Sun streak',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    detail: 'Longest of the week',
    explanation:
      'A day joins your sun streak with one walk of {{minutes}} sun minutes.',
  },
  walks: { label: 'Walks', detail: '{{distance}} · {{rays}}' },
  weather: {
    condition: '{{condition}} most often',
    noCondition: 'Weather on your walks',
    temperature: '{{temperature}} on average during your walks',
    noTemperature: 'No temperature was recorded',
    missing: 'None was recorded for these walks',
  },
  loadFailed: {
    title: 'We can’t read this week',
    body: 'Your walks are still saved. Please try again.',
  },
} as const;
