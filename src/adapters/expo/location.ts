import * as Location from 'expo-location';

import type { LocationAdapter } from '../types';

export const location: LocationAdapter = {
  async getPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return null;

    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
