import {createFakePushService} from '../../fakePushService';

export const pushService = createFakePushService();
