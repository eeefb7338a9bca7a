export const routes = {
  steps: {
    named: {
      depart: 'Start on {{streetName}}',
      straight: 'Continue on {{streetName}}',
      slightLeft: 'Bear left onto {{streetName}}',
      slightRight: 'Bear right onto {{streetName}}',
      left: 'Turn left onto {{streetName}}',
      right: 'Turn right onto {{streetName}}',
      cross: 'Cross {{streetName}} here',
      arrive: 'Arrive on {{streetName}}',
    },
    unnamed: {
      depart: 'Start along the path',
      straight: 'Continue straight',
      slightLeft: 'Bear left',
      slightRight: 'Bear right',
      left: 'Turn left',
      right: 'Turn right',
      cross: 'Cross here',
      arrive: 'Arrive at your destination',
    },
    side: { left: 'Keep to the left side', right: 'Keep to the right side' },
  },
} as const;
