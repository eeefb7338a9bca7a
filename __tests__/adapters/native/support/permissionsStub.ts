export const PERMISSIONS = {
  ANDROID: { ACCESS_COARSE_LOCATION: 'coarse', ACCESS_FINE_LOCATION: 'fine' },
  IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
};

export const check = jest.fn();
export const checkLocationAccuracy = jest.fn();
export const checkMultiple = jest.fn();
export const openSettings = jest.fn();
export const request = jest.fn();
export const requestMultiple = jest.fn();
