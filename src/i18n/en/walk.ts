export const walk = {
  start: {
    action: 'Start',
    approximate: {
      title: 'Rays need your precise location',
      body: 'With approximate location we can’t tell which street you’re on, so this walk won’t earn rays. Turn on precise location in your phone’s settings.',
      startAnyway: 'Start without rays',
    },
    existing: {
      title: 'You’re already on a walk',
      sameGoalBody:
        'You’re heading to {{destination}}. You can follow this route instead and keep your rays.',
      otherGoalBody:
        'You’re heading to {{destination}}. End that walk before you start this one.',
      follow: 'Follow this route',
      open: 'Back to my walk',
    },
    failed: {
      title: 'We couldn’t start your walk',
      body: 'Check that your phone has free space, then try again.',
    },
  },
  inProgress: {
    label: 'Back to your walk to {{destination}}',
    title: 'Walking to {{destination}}',
    body_one: '{{count}} ray · {{distance}} to go',
    body_other: '{{count}} rays · {{distance}} to go',
    stopped: 'Stopped · tap to open',
  },
  notification: {
    channelName: 'Walk in progress',
    nextStep: 'In {{distance}}: {{instruction}}',
    body_one: '{{count}} ray so far · to {{destination}}',
    body_other: '{{count}} rays so far · to {{destination}}',
  },
  turnAhead: 'Further ahead: {{instruction}}',
  nextSide: {
    left: 'Then keep to the left side',
    right: 'Then keep to the right side',
  },
  offRoute: {
    title: 'You’re off the route',
    beforeStartTitle: 'Head to the route',
    body: 'Your walk still counts.',
    prompt: 'Carry on from here?',
    action: 'New route',
    searching: 'Finding a new route…',
    failure: {
      connection: 'Routes need a connection',
      notConfigured: 'Routes aren’t set up in this version',
      noRoute: 'No walking route from here',
      tooFar: 'Your destination is too far from here',
      alreadyHere: 'You’re already here',
    },
  },
  arrived: { title: 'You’ve arrived' },
  exposure: {
    sun: 'In sun',
    shade: 'In shade',
    overcast: 'Sunny side · overcast now',
    night: 'After dark · counts as shade',
    untilShade: 'In sun · shade in {{distance}}',
    untilSun: 'In shade · sun in {{distance}}',
  },
  blocker: {
    noAccess: {
      title: 'Location is off',
      body: 'Allow location to keep earning rays.',
    },
    approximate: {
      title: 'Precise location is off',
      body: 'Turn it on to earn rays.',
    },
    waitingForGps: {
      title: 'Waiting for GPS',
      body: 'A clear view of the sky helps.',
    },
    weakGps: {
      title: 'Weak GPS · rays paused',
      body: 'They start again when the signal is better.',
    },
    tooFast: {
      title: 'Too fast · rays paused',
      body: 'They start again after a short stretch on foot.',
    },
    dailyLimit: {
      title: 'You’ve earned today’s {{limit}} rays',
      body: 'Your minutes still count in your recap.',
    },
    noBuildings: {
      title: 'No shadow data here · rays paused',
      body: 'They start again once the buildings load.',
    },
  },
  offer: {
    title: {
      sun: 'There’s a sunnier way',
      shade: 'There’s a shadier way',
    },
    body: {
      sun: '{{percent}}% sun, up from {{currentPercent}}%',
      shade: '{{percent}}% shade, up from {{currentPercent}}%',
    },
    longer: '{{gain}} · {{duration}} longer',
    action: 'Switch route',
  },
  paused: {
    title: 'Your walk paused for {{duration}}',
    body: 'Your phone didn’t track it. Keep the app open to earn rays.',
    underAMinute: 'under a minute',
  },
  unsaved: {
    title: 'We couldn’t save your progress',
    body: 'We’re still counting. Check that your phone has free space.',
  },
  endFailed: {
    title: 'We couldn’t save your walk',
    body: 'Your rays aren’t lost. Check that your phone has free space.',
  },
  interrupted: {
    title: 'Pick up your walk?',
    body_one:
      'The app closed on your way to {{destination}}. You had earned {{count}} ray.',
    body_other:
      'The app closed on your way to {{destination}}. You had earned {{count}} rays.',
    resume: 'Resume walk',
    finish: 'Finish walk',
  },
  panel: {
    rays: 'Rays',
    elapsed: 'Elapsed',
    toGo: 'To go',
    figure: '{{label}}: {{value}}',
    end: 'End walk',
    leave: 'Keep walking and leave this screen',
    recenter: 'Follow my position',
  },
  confirmEnd: {
    title: 'End this walk?',
    body_zero: 'You haven’t earned a ray yet.',
    body_one: 'You’ll keep the ray you’ve earned.',
    body_other: 'You’ll keep the {{count}} rays you’ve earned.',
    tooShortBody: 'Walks under {{duration}} aren’t saved and earn no rays.',
    confirm: 'End now',
    cancel: 'Keep walking',
  },
  summary: {
    rays_one: '+{{count}} ray',
    rays_other: '+{{count}} rays',
    noRays: 'No rays this time',
    subtitle: {
      sun: 'A bright walk to {{destination}}',
      shade: 'A shady walk to {{destination}}',
      plain: 'Your walk to {{destination}}',
    },
    tooShort: {
      title: 'Too short to count',
      body: 'Walks under {{duration}} aren’t saved. A little longer next time and the rays are yours.',
    },
    automatic: {
      title: 'We finished this walk for you',
      body: 'You hadn’t moved for {{duration}}.',
    },
    line: 'The line you walked, in sun and shade',
    distance: 'Distance',
    minutesUnit: 'min',
    underOne: '<1',
    inSun: 'In sun',
    onSunnySide: 'Sunny side',
    inShade: 'In shade',
    minutes: {
      sun_one: '{{count}} minute in sun',
      sun_other: '{{count}} minutes in sun',
      overcast_one: '{{count}} minute on the sunny side',
      overcast_other: '{{count}} minutes on the sunny side',
      shade_one: '{{count}} minute in shade',
      shade_other: '{{count}} minutes in shade',
    },
    bonus: 'Walked over {{distance}}',
    noBonus: 'Walks of {{distance}} earn {{count}} extra',
    limit: 'Daily limit of {{limit}} reached',
    uncounted: '{{duration}} didn’t count',
    uncountedReason: 'Weak GPS, a pause or moving too fast',
    weather: 'Weather',
    noWeather: 'No weather yet',
    noWeatherReason: 'We’ll add it once we can look it up',
    visitIsland: 'Visit your island',
    backToMap: 'Back to the map',
    loading: 'Loading your walk',
    failed: {
      title: 'We can’t show this walk',
      body: 'Your rays are saved. Please try again.',
    },
  },
} as const;
