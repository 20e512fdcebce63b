import { ParkingScreen } from './ParkingScreen';

export const parkingRoutes = { Parking: ParkingScreen };
