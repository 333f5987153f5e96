import CheckinEventListScreen from './CheckinEventListScreen';
import ConflictListScreen from './ConflictListScreen';
import FindByNameScreen from './FindByNameScreen';
import ScannerScreen from './scanner/ScannerScreen';

export const checkinRoutes = {
  CheckinEvents: {component: CheckinEventListScreen, path: 'staff/checkin'},
  CheckinScanner: {component: ScannerScreen, path: 'staff/checkin/:eventId'},
  CheckinSearch: {component: FindByNameScreen, path: 'staff/checkin/:eventId/search'},
  CheckinConflicts: {component: ConflictListScreen, path: 'staff/checkin/:eventId/conflicts'},
};
