// A phone that allows location, and remembers whether it is tracking.
let tracking = false;

export const { Accuracy, ActivityType } = jest.requireActual('expo-location');
export const hasServicesEnabledAsync = jest.fn(async () => true);
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const startLocationUpdatesAsync = jest.fn(async () => void (tracking = true));
export const stopLocationUpdatesAsync = jest.fn(async () => void (tracking = false));
export const hasStartedLocationUpdatesAsync = async () => tracking;
export const watchPositionAsync = jest.fn(async () => ({ remove: jest.fn() }));
